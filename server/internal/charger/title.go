package charger

import (
	"regexp"
	"strings"
	"unicode"
	"unicode/utf8"
)

var (
	wordPattern         = regexp.MustCompile(`[\pL\pN]+(?:'\pL+)*`)
	ordinalPattern      = regexp.MustCompile(`^\d+(ST|ND|RD|TH)$`)
	punctuationReplacer = strings.NewReplacer(`\`, "", "’", "'", "( ", "(", " )", ")", " ,", ",", " / ", "/", " /", "/", "/ ", "/")
)

// formatTitle converts text in any case to title case, and keeps acronyms, brands and block numbers as they are written.
func formatTitle(text string) string {
	text = punctuationReplacer.Replace(strings.ToUpper(text))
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
	return phraseReplacer.Replace(title.String())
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
