// Package ltatest builds, applies and serves small feed files for tests.
package ltatest

import (
	"bytes"
	"cmp"
	"encoding/json"
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"kosong/internal/charger"
	"kosong/internal/lta"
)

// Site describes one charger. Only PostalCode, and AC or DC, are required.
type Site struct {
	PostalCode string
	// Name defaults to "SITE <PostalCode>".
	Name string
	// Operator defaults to "SP MOBILITY PTE. LTD.", which gives the charger id "<PostalCode>-sp-mobility".
	Operator string
	// Lat and Lng default to a point in Bishan.
	Lat, Lng float64
	// AC and DC have one character per connector: '1' available, '0' occupied, '?' unknown.
	AC, DC string
	// ACPrice and DCPrice are rates such as "0.60". Empty means no rate.
	ACPrice, DCPrice string
}

// BuildFile returns a file with one location per site and one charging point per connector.
func BuildFile(takenAt time.Time, sites ...Site) lta.File {
	file := lta.File{LastUpdatedTime: lta.FormatTime(takenAt)}
	for _, site := range sites {
		site.Name = cmp.Or(site.Name, "SITE "+site.PostalCode)
		site.Operator = cmp.Or(site.Operator, "SP MOBILITY PTE. LTD.")
		acPlug := lta.PlugType{PlugType: "Type 2", Current: "AC", PowerRating: "22", Price: site.ACPrice}
		dcPlug := lta.PlugType{PlugType: "Combo 2", Current: "DC", PowerRating: "50", Price: site.DCPrice}
		file.Locations = append(file.Locations, lta.Location{
			Name:           site.Name,
			Address:        "1 TEST ROAD SINGAPORE " + site.PostalCode,
			PostalCode:     site.PostalCode,
			Latitude:       cmp.Or(site.Lat, 1.3508),
			Longitude:      cmp.Or(site.Lng, 103.8485),
			ChargingPoints: append(buildPoints(site, acPlug, site.AC), buildPoints(site, dcPlug, site.DC)...),
		})
	}
	return file
}

func buildPoints(site Site, plug lta.PlugType, statuses string) []lta.ChargingPoint {
	var points []lta.ChargingPoint
	plug.PriceType = lta.PriceTypeKWh
	for index, status := range statuses {
		plug.Connectors = []lta.Connector{{
			ID:     fmt.Sprintf("%s-%.3s-%s-%d", site.PostalCode, site.Operator, plug.Current, index+1),
			Status: strings.TrimPrefix(string(status), "?"),
		}}
		points = append(points, lta.ChargingPoint{
			Operator:  site.Operator,
			Name:      site.Name,
			Position:  fmt.Sprintf("L1 %d", index+1),
			PlugTypes: []lta.PlugType{plug},
		})
	}
	return points
}

// EncodeFile returns file as JSON.
func EncodeFile(t testing.TB, file lta.File) []byte {
	t.Helper()
	content, err := json.Marshal(file)
	require.NoError(t, err)
	return content
}

// DecodeFile passes file through the real decoder.
func DecodeFile(t testing.TB, file lta.File) lta.Snapshot {
	t.Helper()
	snapshot, err := lta.Decode(bytes.NewReader(EncodeFile(t, file)))
	require.NoError(t, err)
	return snapshot
}

// BuildSnapshot returns the decoded file of sites.
func BuildSnapshot(t testing.TB, takenAt time.Time, sites ...Site) lta.Snapshot {
	t.Helper()
	return DecodeFile(t, BuildFile(takenAt, sites...))
}

// ApplySites stores the snapshot of sites without the collector's derived steps,
// so that the packages of those steps can import it in their tests.
func ApplySites(t testing.TB, db *gorm.DB, takenAt time.Time, sites ...Site) charger.SnapshotTransition {
	t.Helper()
	transition, err := charger.ApplySnapshot(t.Context(), db, BuildSnapshot(t, takenAt, sites...))
	require.NoError(t, err)
	return transition
}
