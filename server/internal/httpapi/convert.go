package httpapi

import "github.com/shopspring/decimal"

// convertSlice never returns nil, which JSON would encode as null instead of [].
func convertSlice[From, To any](values []From, convert func(From) To) []To {
	converted := make([]To, len(values))
	for index, value := range values {
		converted[index] = convert(value)
	}
	return converted
}

func convertOptionalPrice(price decimal.NullDecimal) *float64 {
	if !price.Valid {
		return nil
	}
	return new(price.Decimal.InexactFloat64())
}
