package charger

import (
	"cmp"
	"regexp"
	"slices"
	"strings"
	"unicode"
)

var (
	legalSuffixPattern  = regexp.MustCompile(`[ ,]+((PTE|PRIVATE)[. ]*)?(LTD|LIMITED|LLP|INC)\.?$`)
	carParkPattern      = regexp.MustCompile(`(^|[ /])((MULTI[ -]?STOREY CAR ?PARK|MSCP)([ -]+|$))+`)
	blockPattern        = regexp.MustCompile(`^(BLOCK |BLK)(\d)`)
	blockAddressPattern = regexp.MustCompile(`^(Blks?|\d+[A-Z]?) `)
	nonSlugPattern      = regexp.MustCompile(`[^a-z0-9]+`)
)

// formatName returns the readable form of a location's or charging point's name.
// It returns "" for a name that says only that the site is a multi-storey car park.
func formatName(name string) string {
	name = blockPattern.ReplaceAllString(strings.ToUpper(name), "BLK $2")
	// These checks skip the unanchored patterns, which are slow, for most names.
	if strings.Contains(name, "STOREY") || strings.Contains(name, "MSCP") {
		name = strings.TrimSpace(carParkPattern.ReplaceAllString(name, " "))
	}
	if strings.Contains(name, "LTD") || strings.Contains(name, "LIMITED") {
		name = legalSuffixPattern.ReplaceAllString(name, "")
	}
	return separateEstate(formatTitle(name))
}

// separateEstate puts a comma between a block's street and the estate or tenant after it:
// "Blk 333 Yishun Street 31, Yishun Riverwalk".
func separateEstate(name string) string {
	if !blockAddressPattern.MatchString(name) {
		return name
	}
	words := strings.Fields(name)
	hasStreetType := false
	for index, word := range words {
		// "Commonwealth Avenue West" is one street, but West Coast starts the name of an estate.
		isStreetDirection := hasStreetType && compassPoints[word] && trailingStreetTypes[words[index-1]] &&
			!slices.Contains(words[index:], "Coast")
		switch {
		case leadingStreetTypes[word] && !hasStreetType:
			// Nothing marks where a name such as "Jalan Bukit Merah" ends.
			return name
		case trailingStreetTypes[word] && (!hasStreetType || word != words[index-1]):
			hasStreetType = true
		case !hasStreetType, startsWithDigit(word), isStreetDirection:
		case unicode.IsUpper(rune(word[0])) && !strings.ContainsAny(words[index-1]+word, "/,"):
			return strings.Join(words[:index], " ") + ", " + strings.Join(words[index:], " ")
		default:
			return name
		}
	}
	return name
}

func startsWithDigit(text string) bool {
	return text != "" && '0' <= text[0] && text[0] <= '9'
}

// formatAddress returns an address such as "3E River Valley Road, Singapore 179024".
func formatAddress(address, postalCode string) string {
	street := strings.TrimRight(strings.TrimSuffix(strings.ToUpper(address), postalCode), ", ")
	street = strings.TrimRight(strings.TrimSuffix(street, "SINGAPORE"), ", ")
	if street == "" {
		return "Singapore " + postalCode
	}
	return getTitle(street) + ", Singapore " + postalCode
}

// getStreet returns a formatted address without its postal code, unless it has nothing else.
func getStreet(address string) string {
	street, _, _ := strings.Cut(address, ", Singapore ")
	return street
}

// formatOperator returns the trading name for a legal name.
func formatOperator(legalName string) string {
	name := legalSuffixPattern.ReplaceAllString(strings.ToUpper(legalName), "")
	return cmp.Or(tradingNames[name], formatTitle(name))
}

func buildOperatorSlug(operator string) string {
	slug := nonSlugPattern.ReplaceAllString(strings.ReplaceAll(strings.ToLower(operator), "+", " plus "), "-")
	return cmp.Or(strings.Trim(slug, "-"), "operator")
}
