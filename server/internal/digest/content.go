package digest

import (
	"context"
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"kosong/internal/network"
)

// content is what changed in the week that ends at PeriodEnd.
type content struct {
	PeriodEnd    time.Time
	NewChargers  []network.NewCharger
	PriceChanges []network.PriceChangeGroup
}

func loadContent(ctx context.Context, db *gorm.DB, periodEnd time.Time) (content, error) {
	newChargers, err := network.ListNewChargers(ctx, db, periodEnd.Add(-week), periodEnd)
	if err != nil {
		return content{}, err
	}
	priceChanges, err := network.ListPriceChanges(ctx, db, periodEnd.Add(-week), periodEnd)
	if err != nil {
		return content{}, err
	}
	return content{PeriodEnd: periodEnd, NewChargers: newChargers, PriceChanges: priceChanges}, nil
}

func (c content) selectTopics(topics []Topic) content {
	if !slices.Contains(topics, TopicNewChargers) {
		c.NewChargers = nil
	}
	if !slices.Contains(topics, TopicPriceChanges) {
		c.PriceChanges = nil
	}
	return c
}

func (c content) isEmpty() bool {
	return len(c.NewChargers) == 0 && len(c.PriceChanges) == 0
}

// formatSummary returns text such as "3 new chargers and 1 price change". A price change is one charger and current.
func (c content) formatSummary() string {
	var phrases []string
	if len(c.NewChargers) > 0 {
		phrases = append(phrases, formatCount(len(c.NewChargers), "new charger"))
	}
	changeCount := 0
	for _, group := range c.PriceChanges {
		changeCount += group.ChargerCount
	}
	if changeCount > 0 {
		phrases = append(phrases, formatCount(changeCount, "price change"))
	}
	return strings.Join(phrases, " and ")
}

func formatCount(count int, noun string) string {
	if count == 1 {
		return "1 " + noun
	}
	return fmt.Sprintf("%d %ss", count, noun)
}
