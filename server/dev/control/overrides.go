package control

import (
	"errors"
	"fmt"

	"github.com/gofiber/fiber/v2"
	"github.com/shopspring/decimal"

	"kosong/internal/charger"
)

const minPricePerKwh, maxPricePerKwh = 0.0001, 100.0

func (h handlers) requireOverrides(c *fiber.Ctx) error {
	if h.Overrides == nil {
		return fiber.NewError(fiber.StatusConflict, "the live feed cannot be overridden; unset LTA_ACCOUNT_KEY")
	}
	return c.Next()
}

func (h handlers) setFreeCount(c *fiber.Ctx) error {
	var body struct {
		Free    *int
		Current charger.Current
	}
	if err := decodeBody(c, &body); err != nil {
		return err
	}
	connectorIDs, err := h.listConnectorIDs(c, body.Current)
	if err != nil {
		return err
	}
	if body.Free == nil || *body.Free < 0 || *body.Free > len(connectorIDs) {
		return newBadRequestError("free must be an integer from 0 to %d", len(connectorIDs))
	}
	h.Overrides.SetFreeCount(connectorIDs, *body.Free)
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) setRate(c *fiber.Ctx) error {
	var body struct {
		Current     charger.Current
		PricePerKwh float64
	}
	if err := decodeBody(c, &body); err != nil {
		return err
	}
	if body.Current == charger.CurrentAll {
		return newBadRequestError("current is required")
	}
	if body.PricePerKwh < minPricePerKwh || body.PricePerKwh > maxPricePerKwh {
		return newBadRequestError("pricePerKwh must be a number from %g to %g", minPricePerKwh, maxPricePerKwh)
	}
	connectorIDs, err := h.listConnectorIDs(c, body.Current)
	if err != nil {
		return err
	}
	h.Overrides.SetPrice(connectorIDs, decimal.NewFromFloat(body.PricePerKwh))
	return c.SendStatus(fiber.StatusNoContent)
}

func (h handlers) clearOverrides(c *fiber.Ctx) error {
	h.Overrides.Clear()
	return c.SendStatus(fiber.StatusNoContent)
}

// listConnectorIDs returns the connectors of the charger in the path that current selects. The result is not empty.
func (h handlers) listConnectorIDs(c *fiber.Ctx, current charger.Current) ([]string, error) {
	chargerID := c.Params("id")
	detail, err := charger.GetDetail(c.UserContext(), h.DB, chargerID)
	if errors.Is(err, charger.ErrNotFound) {
		return nil, fiber.NewError(fiber.StatusNotFound, fmt.Sprintf("no charger has id %q", chargerID))
	}
	if err != nil {
		return nil, err
	}
	var connectorIDs []string
	for _, connector := range detail.Connectors {
		if current == charger.CurrentAll || connector.Current == current {
			connectorIDs = append(connectorIDs, connector.ID)
		}
	}
	if len(connectorIDs) == 0 {
		return nil, newBadRequestError("charger %q has no connector with current %q", chargerID, current)
	}
	return connectorIDs, nil
}
