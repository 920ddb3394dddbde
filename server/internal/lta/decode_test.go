package lta_test

import (
	"bytes"
	"compress/gzip"
	"slices"
	"strings"
	"testing"
	"time"
	"unicode/utf8"

	"github.com/shopspring/decimal"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kosong/internal/lta"
	"kosong/internal/lta/ltatest"
	"kosong/internal/sgtime"
)

var takenAt = time.Date(2026, time.March, 2, 8, 5, 0, 0, sgtime.Location)

// encodeTwoSites returns a file in which the first occurrence of old is replaced by replacement.
func encodeTwoSites(t testing.TB, old, replacement string) []byte {
	t.Helper()
	content := ltatest.EncodeFile(t, ltatest.BuildFile(takenAt,
		ltatest.Site{PostalCode: "018001", AC: "1", ACPrice: "0.6278"}, ltatest.Site{PostalCode: "200002", DC: "0"}))
	require.Contains(t, string(content), old)
	return bytes.Replace(content, []byte(old), []byte(replacement), 1)
}

func compressContent(t testing.TB, content []byte) []byte {
	t.Helper()
	var buffer bytes.Buffer
	writer := gzip.NewWriter(&buffer)
	_, err := writer.Write(content)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return buffer.Bytes()
}

func decodeContent(t *testing.T, content []byte) lta.Snapshot {
	t.Helper()
	snapshot, err := lta.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return snapshot
}

func TestDecodeReadsTheWireFormat(t *testing.T) {
	snapshot := decodeContent(t, []byte(`{"LastUpdatedTime": "2026-03-02 08:05:00", "evLocationsData": [{
		"name": "MALL", "address": "1 ROAD SINGAPORE 018001", "postalCode": "018001", "latitude": 1.3, "longtitude": 103.8,
		"chargingPoints": [{"operator": "VOLT", "position": "L1\r\n5", "name": "ANNEX", "status": "1", "plugTypes": [{
			"plugType": "Type 2", "current": "AC", "powerRating": "7.4", "price": "0.6278", "priceType": "kWh",
			"evIds": [{"evCpId": "A-001", "status": "0"}]}]}]}]}`))

	assert.Equal(t, lta.Snapshot{TakenAt: takenAt, Points: []lta.PointRecord{{
		LocationName: "MALL", Address: "1 ROAD SINGAPORE 018001", PostalCode: "018001", Latitude: 1.3, Longitude: 103.8,
		Operator: "VOLT", Name: "ANNEX", Position: "L1 5",
		Connectors: []lta.ConnectorRecord{{
			ID: "A-001", PlugType: "Type 2", Current: "AC", PowerKW: 7.4,
			Price: decimal.NewNullDecimal(decimal.RequireFromString("0.6278")), Status: lta.StatusOccupied,
		}},
	}}}, snapshot)
}

func TestDecodeGivesTheSameSnapshotForEquivalentFiles(t *testing.T) {
	plain := encodeTwoSites(t, "", "")
	for name, content := range map[string][]byte{
		"gzip":                compressContent(t, plain),
		"byte order mark":     slices.Concat([]byte("\ufeff"), plain),
		"corrected longitude": encodeTwoSites(t, "longtitude", "longitude"),
		"ISO time separator":  encodeTwoSites(t, "02 08:05", "02T08:05"),
		"unknown field":       encodeTwoSites(t, `"name"`, `"extra": [1], "name"`),
		"lower-case current":  encodeTwoSites(t, `"AC"`, `" ac "`),
		"upper-case unit":     encodeTwoSites(t, `"kWh"`, `"KWH"`),
		"control characters":  encodeTwoSites(t, "SITE 018001", ` SITE\u0000\t018001`),
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, decodeContent(t, plain), decodeContent(t, content))
		})
	}
}

func TestDecodeSkipsAndCountsAnInvalidRecord(t *testing.T) {
	for name, content := range map[string][]byte{
		"postal code without its zero": encodeTwoSites(t, `"018001"`, `"18001"`),
		"coordinates abroad":           encodeTwoSites(t, "1.3508", "51.5"),
		"wrong JSON type":              encodeTwoSites(t, `"status":"1"`, `"status":[]`),
		"no charging points":           encodeTwoSites(t, "chargingPoints", "renamed"),
		"no plug types":                encodeTwoSites(t, "plugTypes", "renamed"),
		"no connectors":                encodeTwoSites(t, "evIds", "renamed"),
		"no operator":                  encodeTwoSites(t, "SP MOBILITY PTE. LTD.", ""),
		"unknown current":              encodeTwoSites(t, `"AC"`, `"HV"`),
		"power that is not a number":   encodeTwoSites(t, `"22"`, `"NaN"`),
		"no connector id":              encodeTwoSites(t, "evCpId", "renamed"),
		"repeated connector id":        encodeTwoSites(t, "018001-SP -AC-1", "200002-SP -DC-1"),
	} {
		t.Run(name, func(t *testing.T) {
			snapshot := decodeContent(t, content)

			assert.Equal(t, 1, snapshot.SkippedCount)
			assert.Len(t, snapshot.Points, 1)
		})
	}
}

func TestDecodeKeepsAConnectorWhosePriceIsNotARate(t *testing.T) {
	for name, content := range map[string][]byte{
		"empty":    encodeTwoSites(t, "0.6278", ""),
		"zero":     encodeTwoSites(t, "0.6278", "0.0000"),
		"negative": encodeTwoSites(t, "0.6278", "-0.6"),
		"exponent": encodeTwoSites(t, "0.6278", "1e999999999"),
		"hourly":   encodeTwoSites(t, `"kWh"`, `"h"`),
		"free":     encodeTwoSites(t, `"kWh"`, `"free"`),
	} {
		t.Run(name, func(t *testing.T) {
			connector := decodeContent(t, content).Points[0].Connectors[0]

			assert.Equal(t, "AC", connector.Current)
			assert.False(t, connector.Price.Valid)
		})
	}
}

func TestDecodeRejectsAnInvalidFileAndNamesTheCause(t *testing.T) {
	plain := encodeTwoSites(t, "", "")
	compressed := compressContent(t, plain)
	cases := []struct {
		name, cause string
		content     []byte
	}{
		{"empty", "empty", nil},
		{"truncated", "JSON", plain[:len(plain)-2]},
		{"truncated gzip", "unexpected EOF", compressed[:len(compressed)-4]},
		{"trailing content", "JSON", slices.Concat(plain, plain)},
		{"oversized after decompression", "size exceeds", compressContent(t, slices.Concat(plain, bytes.Repeat([]byte(" "), lta.MaxFileSize)))},
		{"time in another format", `"02/03/2026 08:05:00"`, encodeTwoSites(t, "2026-03-02", "02/03/2026")},
		{"no locations", "no connectors", encodeTwoSites(t, "evLocationsData", "renamed")},
		{"no valid record", "outside Singapore", bytes.ReplaceAll(plain, []byte("latitude"), []byte("renamed"))},
	}
	for _, testCase := range cases {
		t.Run(testCase.name, func(t *testing.T) {
			_, err := lta.Decode(bytes.NewReader(testCase.content))

			require.ErrorIs(t, err, lta.ErrInvalidFile)
			assert.ErrorContains(t, err, testCase.cause)
		})
	}
}

func FuzzDecode(f *testing.F) {
	f.Add(encodeTwoSites(f, "", ""))
	f.Add(compressContent(f, encodeTwoSites(f, "SITE", `\u00e9\\'`)))
	f.Fuzz(func(t *testing.T, content []byte) {
		snapshot, err := lta.Decode(bytes.NewReader(content))
		if err != nil {
			require.ErrorIs(t, err, lta.ErrInvalidFile)
			return
		}

		require.NotEmpty(t, snapshot.Points)
		for _, point := range snapshot.Points {
			require.NotEmpty(t, point.Connectors)
			text := point.LocationName + point.Address + point.Operator + point.Name + point.Position + point.Connectors[0].ID
			assert.True(t, utf8.ValidString(text) && !strings.ContainsRune(text, 0), "PostgreSQL would reject %q", text)
		}
	})
}
