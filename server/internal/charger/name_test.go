package charger

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestFormatName(t *testing.T) {
	for published, expected := range map[string]string{
		"HDB HUB":                  "HDB Hub",
		`KING\'S CENTRE`:           "King's Centre",
		"GARDENS BY THE BAY":       "Gardens by the Bay",
		"THE SAIL @ MARINA BAY":    "The Sail @ Marina Bay",
		"NG TENG FONG HOSPITAL":    "Ng Teng Fong Hospital",
		"VIVOCITY":                 "VivoCity",
		"SOLARIS@ONE-NORTH":        "Solaris@one-north",
		"TOWER ( SEASON PARKING)":  "Tower (Season Parking)",
		"6TH AVENUE CAFÉ":          "6th Avenue Café",
		"EXAMPLE TRADING PTE.LTD.": "Example Trading",

		"MULTI STOREY CAR PARK":                              "",
		"MULTI STOREY CAR PARK-TEBAN PLACE":                  "Teban Place",
		"BLK 142A PASIR RIS STREET 11 MULTI STOREY CAR PARK": "Blk 142A Pasir Ris Street 11",

		"BLOCK 1 DEPOT ROAD DEPOT HEIGHTS":       "Blk 1 Depot Road, Depot Heights",
		"BLK3 YISHUN STREET 31 WEST EDGE":        "Blk 3 Yishun Street 31, West Edge",
		"BLK 4 DOVER CLOSE EAST DOVER HEIGHTS":   "Blk 4 Dover Close East, Dover Heights",
		"BLK 5 WEST COAST ROAD WEST COAST VISTA": "Blk 5 West Coast Road, West Coast Vista",
		"BLK 6 SERANGOON CENTRAL DRIVE":          "Blk 6 Serangoon Central Drive",
		"BLK 7 TAMPINES STREET 84 /AVENUE 8":     "Blk 7 Tampines Street 84/Avenue 8",
		"BLK 8 JALAN DAMAI CENTRAL VISTA":        "Blk 8 Jalan Damai Central Vista",
	} {
		t.Run(published, func(t *testing.T) {
			assert.Equal(t, expected, formatName(published))
			assert.Equal(t, expected, formatName(strings.ToLower(published)))
		})
	}
}

func TestFormatAddress(t *testing.T) {
	for published, expected := range map[string]string{
		"3E RIVER VALLEY ROAD SINGAPORE 179024":  "3E River Valley Road, Singapore 179024",
		"3E River Valley Road, Singapore 179024": "3E River Valley Road, Singapore 179024",
		"2 SAINT GEORGE'S ROAD":                  "2 Saint George's Road, Singapore 179024",
		"":                                       "Singapore 179024",
	} {
		t.Run(published, func(t *testing.T) {
			assert.Equal(t, expected, formatAddress(published, "179024"))
		})
	}
}

func TestFormatOperator(t *testing.T) {
	cases := []struct{ legalName, name, slug string }{
		{"SP MOBILITY PTE. LTD.", "SP Mobility", "sp-mobility"},
		{"Sp Mobility Pte Ltd", "SP Mobility", "sp-mobility"},
		{"COMFORTDELGRO ENGIE PTE. LTD.", "ComfortDelGro Engie", "comfortdelgro-engie"},
		{"CHARGE+ PTE. LTD.", "Charge+", "charge-plus"},
		{"TESLA MOTORS SINGAPORE PRIVATE LIMITED", "Tesla", "tesla"},
		{"SUNRISE EV (ASIA) LTD.", "Sunrise EV (Asia)", "sunrise-ev-asia"},
		{"充电", "充电", "operator"},
	}
	for _, expected := range cases {
		t.Run(expected.legalName, func(t *testing.T) {
			name := formatOperator(expected.legalName)

			assert.Equal(t, expected.name, name)
			assert.Equal(t, expected.slug, buildOperatorSlug(name))
		})
	}
}

func FuzzFormatNameKeepsTextValid(f *testing.F) {
	f.Add("BLK 4 DOVER CLOSE EAST DOVER HEIGHTS MULTI STOREY CAR PARK")
	f.Add(`THE KING\'S CAFÉ OF THE BAY PTE LTD`)
	f.Fuzz(func(t *testing.T, published string) {
		name := formatName(published)

		assert.Equal(t, strings.ToValidUTF8(name, ""), name)
		assert.NotContains(t, name, `\`)
	})
}
