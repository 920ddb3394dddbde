package lta

import (
	"cmp"
	"errors"
	"fmt"
	"regexp"
	"strconv"
	"strings"
	"unicode"

	"github.com/shopspring/decimal"
)

// The bounding box of Singapore with its islands.
const (
	minLatitude, maxLatitude   = 1.1, 1.5
	minLongitude, maxLongitude = 103.5, 104.2
)

// maxKeyLength limits the text that becomes part of an id, because PostgreSQL limits the size of an index entry.
const maxKeyLength = 200

var (
	postalCodePattern = regexp.MustCompile(`^\d{6}$`)
	// Exponents are excluded: decimal arithmetic on 1e999999999 would exhaust memory.
	decimalPattern = regexp.MustCompile(`^\d{1,4}(\.\d{1,20})?$`)
)

// PointRecord is a valid charging point with the fields of its location.
// Its text has no control characters, and single spaces between words.
type PointRecord struct {
	LocationName string
	Address      string
	PostalCode   string
	Latitude     float64
	Longitude    float64
	Operator     string
	Name         string
	Position     string
	// Connectors is not empty, and its ids are unique in the snapshot.
	Connectors []ConnectorRecord
}

// ConnectorRecord is a valid connector with the fields of its plug type.
type ConnectorRecord struct {
	ID       string
	PlugType string
	// Current is "AC" or "DC".
	Current string
	PowerKW float64
	// Price is valid only for a positive price per kWh.
	Price  decimal.NullDecimal
	Status string
}

// recordValidator collects the valid records of one file and counts the others.
type recordValidator struct {
	points       []PointRecord
	connectorIDs map[string]bool
	skippedCount int
	firstError   error
}

func (v *recordValidator) skipRecord(err error) {
	v.skippedCount++
	v.firstError = cmp.Or(v.firstError, err)
}

func (v *recordValidator) validateFile(file File) (Snapshot, error) {
	takenAt, err := parseTime(file.LastUpdatedTime)
	if err != nil {
		return Snapshot{}, err
	}
	v.connectorIDs = map[string]bool{}
	for _, location := range file.Locations {
		v.addLocation(location)
	}
	switch {
	case len(v.points) > 0:
		return Snapshot{TakenAt: takenAt, Points: v.points, SkippedCount: v.skippedCount}, nil
	case v.firstError != nil:
		return Snapshot{}, fmt.Errorf("%w: no record is valid: %w", ErrInvalidFile, v.firstError)
	default:
		return Snapshot{}, fmt.Errorf("%w: evLocationsData has no connectors", ErrInvalidFile)
	}
}

func (v *recordValidator) addLocation(location Location) {
	location, err := normalizeLocation(location)
	if err != nil {
		v.skipRecord(err)
		return
	}
	for _, point := range location.ChargingPoints {
		operator := normalizeText(point.Operator)
		if !strings.ContainsFunc(operator, unicode.IsLetter) || len(operator) > maxKeyLength {
			v.skipRecord(fmt.Errorf("operator %.40q is not a name of up to %d bytes", operator, maxKeyLength))
			continue
		}
		if len(point.PlugTypes) == 0 {
			v.skipRecord(errors.New("plugTypes is empty"))
			continue
		}
		connectors := v.collectConnectors(point.PlugTypes)
		if len(connectors) == 0 {
			continue
		}
		v.points = append(v.points, PointRecord{
			LocationName: location.Name,
			Address:      location.Address,
			PostalCode:   location.PostalCode,
			Latitude:     location.Latitude,
			Longitude:    location.Longitude,
			Operator:     operator,
			Name:         normalizeText(point.Name),
			Position:     normalizeText(point.Position),
			Connectors:   connectors,
		})
	}
}

func (v *recordValidator) collectConnectors(plugTypes []PlugType) []ConnectorRecord {
	var records []ConnectorRecord
	for _, plugType := range plugTypes {
		record, err := parsePlugType(plugType)
		if err != nil {
			v.skipRecord(err)
			continue
		}
		for _, connector := range plugType.Connectors {
			record.ID, record.Status = normalizeText(connector.ID), strings.TrimSpace(connector.Status)
			if record.ID == "" || len(record.ID) > maxKeyLength || v.connectorIDs[record.ID] {
				v.skipRecord(fmt.Errorf("evCpId %.40q is empty, repeated or longer than %d bytes", record.ID, maxKeyLength))
				continue
			}
			v.connectorIDs[record.ID] = true
			records = append(records, record)
		}
	}
	return records
}

func normalizeLocation(location Location) (Location, error) {
	location.Name = normalizeText(location.Name)
	location.Address = normalizeText(location.Address)
	location.PostalCode = strings.TrimSpace(location.PostalCode)
	switch {
	case !postalCodePattern.MatchString(location.PostalCode):
		return Location{}, fmt.Errorf("postalCode %.40q is not 6 digits", location.PostalCode)
	case location.Latitude < minLatitude || location.Latitude > maxLatitude ||
		location.Longitude < minLongitude || location.Longitude > maxLongitude:
		return Location{}, fmt.Errorf("coordinates %g, %g are outside Singapore", location.Latitude, location.Longitude)
	case len(location.ChargingPoints) == 0:
		return Location{}, errors.New("chargingPoints is empty")
	}
	return location, nil
}

// parsePlugType returns the fields that the connectors of plugType share.
func parsePlugType(plugType PlugType) (ConnectorRecord, error) {
	if len(plugType.Connectors) == 0 {
		return ConnectorRecord{}, errors.New("evIds is empty")
	}
	current := strings.ToUpper(strings.TrimSpace(plugType.Current))
	if current != "AC" && current != "DC" {
		return ConnectorRecord{}, fmt.Errorf("current %.40q is not AC or DC", plugType.Current)
	}
	powerRating := strings.TrimSpace(plugType.PowerRating)
	powerKW, err := strconv.ParseFloat(powerRating, 64)
	if err != nil || !decimalPattern.MatchString(powerRating) {
		return ConnectorRecord{}, fmt.Errorf("powerRating %.40q is not a decimal number", plugType.PowerRating)
	}
	return ConnectorRecord{
		PlugType: normalizeText(plugType.PlugType),
		Current:  current,
		PowerKW:  powerKW,
		Price:    parseRate(strings.TrimSpace(plugType.Price), strings.TrimSpace(plugType.PriceType)),
	}, nil
}

func parseRate(price, priceType string) decimal.NullDecimal {
	if !strings.EqualFold(priceType, PriceTypeKWh) || !decimalPattern.MatchString(price) {
		return decimal.NullDecimal{}
	}
	rate, err := decimal.NewFromString(price)
	if err != nil || !rate.IsPositive() {
		return decimal.NullDecimal{}
	}
	return decimal.NewNullDecimal(rate)
}

// normalizeText also removes NUL and invalid UTF-8, which PostgreSQL rejects in text.
func normalizeText(text string) string {
	isSpecial := func(character rune) bool { return character < ' ' || character > '~' }
	if !strings.Contains(text, "  ") && !strings.ContainsFunc(text, isSpecial) {
		return strings.TrimSpace(text)
	}
	isSeparator := func(character rune) bool { return unicode.IsSpace(character) || unicode.IsControl(character) }
	return strings.Join(strings.FieldsFunc(strings.ToValidUTF8(text, "\uFFFD"), isSeparator), " ")
}
