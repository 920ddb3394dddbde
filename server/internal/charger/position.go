package charger

import (
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

// A wider span, as in "2-49", is one lot's label with its level.
const maxLotRangeSize = 20

const (
	lotSyntax       = `(?:(?:EV|MC) ?|[A-Z]{1,3}-?)?\d{1,4}[A-Z]?(?: ?- ?[A-Z]{0,3}\d{1,4})?\b`
	separatorSyntax = `(?: ?[&,/_] ?| AND ?| N )`
	lotListSyntax   = `(` + lotSyntax + `(?:` + separatorSyntax + lotSyntax + `)*)`
)

var (
	// The feed prefixes L or B to what the operator typed, so "LB1" is B1 and "B-" is an unnumbered basement.
	levelPattern = regexp.MustCompile(`^(?:[LB]?([LB])0?(\d{1,2}[A-Z]?)|(B-|BB|BEV\d)|LL|L-|L([A-Z]))(?: |$)`)
	// The patterns that find the lots, by priority: nothing but lots, lots before a remark, lots within a remark.
	lotListPatterns = []*regexp.Regexp{
		regexp.MustCompile(`^(` + lotSyntax + `(?:(?:` + separatorSyntax + `| )` + lotSyntax + `)*)$`),
		regexp.MustCompile(`^(?:LOTS? ?)?` + lotListSyntax),
		regexp.MustCompile(`\bLOTS? ?` + lotListSyntax),
	}
	letterLotsPattern   = regexp.MustCompile(`^[A-Z](?: ?[&,] ?[A-Z])+$`)
	lotPattern          = regexp.MustCompile(lotSyntax)
	lotRangePattern     = regexp.MustCompile(`^([A-Z]*)(\d+)-([A-Z]*)(\d+)$`)
	lotReplacer         = strings.NewReplacer("M/C", "MC", "_", "&")
	lotWordRemover      = strings.NewReplacer("LOT", "", "AND", " ")
	adjacentLotsPattern = regexp.MustCompile(`^(\d+[A-Z])(\d+[A-Z])$`)
	noValuePattern      = regexp.MustCompile(`(?i)^(?:(?:-|NIL|N[./]?A\.?)(?: |$))+`)
)

// position is the parsed form of a charging point's free-text position.
type position struct {
	level string
	// lots holds labels and ranges, such as "41" and "22–27". lotCount counts every lot of a range.
	lots     []string
	lotCount int
	// remark is set only where no lot is named.
	remark string
}

// parsePosition reads text of the form "<level> <lots or -> <remark>", in which any part can be missing.
func parsePosition(text string) position {
	var parsed position
	words := strings.Fields(text)
	if match := levelPattern.FindStringSubmatch(strings.ToUpper(strings.Join(words, " "))); match != nil {
		parsed.level = formatLevel(match[1]+match[2], match[3] != "", match[4])
		words = words[1:]
	}
	text = strings.Join(words, " ")
	for index, label := range findLotLabels(strings.ToUpper(text)) {
		// "0" stands for no lot, and "B2 49 B2" repeats the level.
		if label != "0" && (index == 0 || label != parsed.level) {
			parsed.addLots(label)
		}
	}
	if parsed.lotCount == 0 {
		parsed.remark = formatRemark(text)
	}
	return parsed
}

func formatLevel(numberedLevel string, isBasement bool, levelLetter string) string {
	switch {
	case isBasement:
		return "Basement"
	case levelLetter != "":
		return "Level " + levelLetter
	default:
		return numberedLevel
	}
}

// findLotLabels returns the distinct lots and ranges that the upper-case text names.
func findLotLabels(text string) []string {
	if letterLotsPattern.MatchString(text) {
		return strings.FieldsFunc(text, func(character rune) bool { return character < 'A' })
	}
	text = adjacentLotsPattern.ReplaceAllString(lotReplacer.Replace(text), "$1&$2")
	for _, pattern := range lotListPatterns {
		match := pattern.FindStringSubmatch(text)
		if match == nil {
			continue
		}
		var labels []string
		for _, label := range lotPattern.FindAllString(lotWordRemover.Replace(match[1]), -1) {
			if label = strings.ReplaceAll(label, " ", ""); !slices.Contains(labels, label) {
				labels = append(labels, label)
			}
		}
		return labels
	}
	return nil
}

func (p *position) addLots(label string) {
	if match := lotRangePattern.FindStringSubmatch(label); match != nil {
		firstPrefix, lastPrefix := match[1], match[3]
		// The pattern admits only digits, and lotSyntax at most four.
		first, _ := strconv.Atoi(match[2])
		last, _ := strconv.Atoi(match[4])
		size := last - first + 1
		firstLabel, lastLabel := firstPrefix+match[2], lastPrefix+match[4]
		// "B2-11" is lot 11 of zone B2, whereas "C5-C6" is a range.
		if firstPrefix == lastPrefix && size > 1 && size <= maxLotRangeSize {
			separator := "–"
			if size == 2 {
				separator = ", "
			}
			p.lots = append(p.lots, firstLabel+separator+lastLabel)
			p.lotCount += size
			return
		}
	}
	p.lots = append(p.lots, label)
	p.lotCount++
}

func formatRemark(text string) string {
	text = strings.TrimRight(noValuePattern.ReplaceAllString(strings.ReplaceAll(text, `\`, ""), ""), ". ")
	switch {
	case !strings.ContainsFunc(text, unicode.IsLetter):
		return ""
	case strings.Contains(strings.ToLower(text), "no lot number"), strings.Contains(text, "provision"):
		// These remarks are addressed to LTA, not to drivers.
		return ""
	case text == strings.ToUpper(text):
		return formatTitle(text)
	default:
		characters := []rune(text)
		return strings.ToUpper(string(characters[0])) + string(characters[1:])
	}
}

// String returns the display text, such as "L4 · Lots 51, 52".
func (p position) String() string {
	detail := p.remark
	switch {
	case p.lotCount == 1:
		detail = "Lot " + p.lots[0]
	case p.lotCount > 1:
		detail = "Lots " + strings.Join(p.lots, ", ")
	}
	if p.level == "" || detail == "" {
		return p.level + detail
	}
	return p.level + " · " + detail
}

// countStalls returns the number of cars that can charge at once at a charging point with this position.
func (p position) countStalls(connectorCount int) int {
	if p.lotCount == 0 {
		return connectorCount
	}
	return min(p.lotCount, connectorCount)
}
