package alert

import (
	"fmt"
	"time"

	"github.com/shopspring/decimal"

	"kosong/internal/charger"
	"kosong/internal/price"
	"kosong/internal/sgtime"
)

const (
	stallMessageLifetime   = time.Hour
	defaultMessageLifetime = 7 * 24 * time.Hour
)

// Message is the content of a notification. Title and Body are shown to the user.
type Message struct {
	Kind  Kind
	Title string
	Body  string
	// ChargerID is empty for a digest.
	ChargerID string
}

// getLifetime returns how long the message is worth delivering.
func (m Message) getLifetime() time.Duration {
	if m.Kind == KindNotifyFree || m.Kind == KindLastFree {
		return stallMessageLifetime
	}
	return defaultMessageLifetime
}

// FormatPriceChange returns text such as "$0.600 → $0.650 per kWh".
func FormatPriceChange(oldPrice, newPrice decimal.Decimal) string {
	return fmt.Sprintf("$%s → $%s per kWh", oldPrice.StringFixed(3), newPrice.StringFixed(3))
}

func buildNotifyFreeMessage(transition charger.Transition, current charger.Current, takenAt time.Time) Message {
	article := "A"
	if current == charger.CurrentAC {
		article = "An"
	}
	body := fmt.Sprintf("%s %s came free at %s.", article, formatStall(current), formatTime(takenAt))
	return Message{Kind: KindNotifyFree, Title: transition.Name, Body: body, ChargerID: transition.ID}
}

func buildLastFreeMessage(transition charger.Transition, current charger.Current, takenAt time.Time) Message {
	body := fmt.Sprintf("Only one %s was left at %s.", formatStall(current), formatTime(takenAt))
	return Message{Kind: KindLastFree, Title: transition.Name, Body: body, ChargerID: transition.ID}
}

func buildPriceMessage(announcement price.Announcement, chargerName string) Message {
	direction := "up"
	if announcement.NewPrice.LessThan(announcement.OldPrice) {
		direction = "down"
	}
	change := FormatPriceChange(announcement.OldPrice, announcement.NewPrice)
	body := fmt.Sprintf("The %s rate went %s: %s.", announcement.Current, direction, change)
	return Message{Kind: KindPrice, Title: chargerName, Body: body, ChargerID: announcement.ChargerID}
}

func formatStall(current charger.Current) string {
	if current == charger.CurrentAll {
		return "stall"
	}
	return string(current) + " stall"
}

func formatTime(instant time.Time) string {
	return instant.In(sgtime.Location).Format("15:04")
}
