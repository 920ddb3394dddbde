package charger

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
)

var positionCases = []struct {
	published, expected string
	lotCount            int
}{
	{"B3 41", "B3 · Lot 41", 1},
	{"L3A 128", "L3A · Lot 128", 1},
	{"l3a  128b", "L3A · Lot 128B", 1},
	{"L4 51 & 52", "L4 · Lots 51, 52", 2},
	{"B1 342, 343", "B1 · Lots 342, 343", 2},
	{"L1 5 AND 6", "L1 · Lots 5, 6", 2},
	{"L1 5 AND6", "L1 · Lots 5, 6", 2},
	{"L1 5 N 6", "L1 · Lots 5, 6", 2},
	{"L1 5_6", "L1 · Lots 5, 6", 2},
	{"L1 5 6", "L1 · Lots 5, 6", 2},
	{"L1 5A5B", "L1 · Lots 5A, 5B", 2},
	{"L1 B & C", "L1 · Lots B, C", 2},
	{"L2A 72/M/C 20", "L2A · Lots 72, MC20", 2},
	{"L1 C5-C6", "L1 · Lots C5, C6", 2},
	{"L4 72, 77-79", "L4 · Lots 72, 77–79", 4},
	{"L2 2-49", "L2 · Lot 2-49", 1},
	{"L3 B2-11", "L3 · Lot B2-11", 1},
	{"B2 49 B2", "B2 · Lot 49", 1},
	{"L1 LOT1&2 Loading bay", "L1 · Lots 1, 2", 2},
	{"L1 3 & 4 21 Example Avenue 6", "L1 · Lots 3, 4", 2},
	{"B2 - Lot 15,16\r\n\r\nZone 2B", "B2 · Lots 15, 16", 2},
	{"LB1 15", "B1 · Lot 15", 1},
	{"L01 7", "L1 · Lot 7", 1},
	{"B- 61", "Basement · Lot 61", 1},
	{"LD 48", "Level D · Lot 48", 1},
	{"12", "Lot 12", 1},
	{"L1 INSIDE SHELL STATION", "L1 · Inside Shell Station", 0},
	{"L1 - 2 unmarked lots by the gate.", "L1 · 2 unmarked lots by the gate", 0},
	{"L1 - landlord confirmed no lot number", "L1", 0},
	{"L1 -", "L1", 0},
	{"B1 0", "B1", 0},
	{"LL1 NIL NIL", "L1", 0},
	{"LL", "", 0},
	{"", "", 0},
}

func TestParsePosition(t *testing.T) {
	for _, testCase := range positionCases {
		t.Run(testCase.published, func(t *testing.T) {
			parsed := parsePosition(testCase.published)

			assert.Equal(t, testCase.expected, parsed.String())
			assert.Equal(t, testCase.lotCount, parsed.lotCount)
		})
	}
}

func TestCountStalls(t *testing.T) {
	cases := []struct {
		name, published          string
		connectorCount, expected int
	}{
		{"fewer lots than connectors", "L1 5", 2, 1},
		{"more lots than connectors", "L1 5-9", 2, 2},
		{"no lot named", "L1 -", 3, 3},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, parsePosition(testCase.published).countStalls(testCase.connectorCount))
		})
	}
}

func FuzzParsePosition(f *testing.F) {
	for _, testCase := range positionCases {
		f.Add(testCase.published)
	}
	f.Fuzz(func(t *testing.T, published string) {
		parsed := parsePosition(published)

		text := parsed.String()
		assert.Equal(t, strings.Join(strings.Fields(text), " "), text)
		assert.Contains(t, []int{1, 2}, parsed.countStalls(2))
	})
}
