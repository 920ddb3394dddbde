package charger

import (
	"cmp"
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	wordPattern        = regexp.MustCompile(`[\pL\pN]+(?:'\pL+)*`)
	ordinalPattern     = regexp.MustCompile(`^\d+(ST|ND|RD|TH)$`)
	legalSuffixPattern = regexp.MustCompile(`[ ,]+((PTE|PRIVATE)[. ]*)?(LTD|LIMITED|LLP|INC)\.?$`)
	carParkPattern     = regexp.MustCompile(`^MULTI[ -]?STOREY CAR ?PARK[ -]*|[ /-]*MULTI[ -]?STOREY CAR ?PARK$`)
	nonSlugPattern     = regexp.MustCompile(`[^a-z0-9]+`)
	punctuationFixer   = strings.NewReplacer(`\`, "", "’", "'", "( ", "(", " )", ")", " ,", ",", " / ", "/", " /", "/", "/ ", "/")
)

// formatName returns the readable form of a location's or charging point's name.
// It returns "" for a name that says only that the site is a multi-storey car park.
func formatName(name string) string {
	name = strings.ToUpper(name)
	// These checks spare most names the unanchored patterns, which dominate the time per snapshot otherwise.
	if strings.Contains(name, "STOREY") {
		name = carParkPattern.ReplaceAllString(name, "")
	}
	if strings.Contains(name, "LTD") || strings.Contains(name, "LIMITED") {
		name = legalSuffixPattern.ReplaceAllString(name, "")
	}
	return formatTitle(name)
}

// formatAddress returns an address such as "3E River Valley Road, Singapore 179024".
func formatAddress(address, postalCode string) string {
	street := strings.TrimRight(strings.TrimSuffix(strings.ToUpper(address), postalCode), ", ")
	street = strings.TrimRight(strings.TrimSuffix(street, "SINGAPORE"), ", ")
	if street == "" {
		return "Singapore " + postalCode
	}
	return formatTitle(street) + ", Singapore " + postalCode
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

// formatTitle converts text in any case to title case, and keeps acronyms, brands and block numbers as they are written.
func formatTitle(text string) string {
	text = punctuationFixer.Replace(strings.ToUpper(text))
	var title strings.Builder
	offset := 0
	for _, bounds := range wordPattern.FindAllStringIndex(text, -1) {
		start, end := bounds[0], bounds[1]
		word := text[start:end]
		title.WriteString(text[offset:start])
		if isInterior := start > 0 && text[start-1] == ' ' && end < len(text); isInterior && isMinorWord(word, text[:start]) {
			title.WriteString(strings.ToLower(word))
		} else {
			title.WriteString(formatWord(word))
		}
		offset = end
	}
	title.WriteString(text[offset:])
	return strings.ReplaceAll(title.String(), "One-North", "one-north")
}

// isMinorWord reports whether word stays in lower case. "The" does so only after another
// minor word ("Gardens by the Bay"), because elsewhere it starts an estate's name.
func isMinorWord(word, precedingText string) bool {
	if word != "THE" {
		return minorWords[word]
	}
	precedingWords := strings.Fields(precedingText)
	return len(precedingWords) > 0 && minorWords[precedingWords[len(precedingWords)-1]]
}

func formatWord(word string) string {
	if spelling, isKnown := spellings[word]; isKnown {
		return spelling
	}
	if strings.ContainsFunc(word, unicode.IsDigit) {
		if ordinalPattern.MatchString(word) {
			return strings.ToLower(word)
		}
		return word
	}
	// A word without a vowel is an acronym. The exceptions, such as Blk, are in spellings.
	if !strings.ContainsAny(word, "AEIOUY") {
		return word
	}
	_, initialSize := utf8.DecodeRuneInString(word)
	return word[:initialSize] + strings.ToLower(word[initialSize:])
}
