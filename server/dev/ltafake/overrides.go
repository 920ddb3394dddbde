package ltafake

import (
	"sync"

	"github.com/shopspring/decimal"

	"kosong/internal/lta"
)

// Overrides replaces the status or price of single connectors in every served file. The zero value is ready to use.
type Overrides struct {
	mutex    sync.Mutex
	statuses map[string]string
	prices   map[string]decimal.Decimal
}

// SetFreeCount makes the first freeCount of connectorIDs available and the others occupied.
func (o *Overrides) SetFreeCount(connectorIDs []string, freeCount int) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.statuses == nil {
		o.statuses = map[string]string{}
	}
	for index, id := range connectorIDs {
		o.statuses[id] = lta.StatusOccupied
		if index < freeCount {
			o.statuses[id] = lta.StatusAvailable
		}
	}
}

// SetPrice sets the price per kWh of connectorIDs.
func (o *Overrides) SetPrice(connectorIDs []string, price decimal.Decimal) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	if o.prices == nil {
		o.prices = map[string]decimal.Decimal{}
	}
	for _, id := range connectorIDs {
		o.prices[id] = price
	}
}

// Clear removes every override.
func (o *Overrides) Clear() {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.statuses, o.prices = nil, nil
}

func (o *Overrides) applyToFile(file lta.File) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	for _, location := range file.Locations {
		for _, point := range location.ChargingPoints {
			for index := range point.PlugTypes {
				o.applyToPlugType(&point.PlugTypes[index])
			}
		}
	}
}

func (o *Overrides) applyToPlugType(plugType *lta.PlugType) {
	for index, connector := range plugType.Connectors {
		if status, isOverridden := o.statuses[connector.ID]; isOverridden {
			plugType.Connectors[index].Status = status
		}
		if price, isOverridden := o.prices[connector.ID]; isOverridden {
			plugType.Price, plugType.PriceType = price.StringFixed(4), lta.PriceTypeKWh
		}
	}
}
