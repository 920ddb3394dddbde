package charger

import "strings"

// tradingNames holds the operators whose trading name is not their legal name in title case, without its suffix.
var tradingNames = map[string]string{
	"G. TECH":                        "G.Tech",
	"P-PARKING INTERNATIONAL":        "P-Parking",
	"SHELL SINGAPORE":                "Shell",
	"ST ENGINEERING URBAN SOLUTIONS": "ST Engineering",
	"TESLA MOTORS SINGAPORE":         "Tesla",
	"VOLT SINGAPORE":                 "Volt",
}

var (
	minorWords          = buildSet("AND AT BY FOR OF ON TO")
	leadingStreetTypes  = buildSet("Jalan Lengkok Lengkong Lor Lorong")
	trailingStreetTypes = buildSet("Ave Avenue Central Circle Close Crescent Dr Drive Lane Link Rd Ring Rise Road St Street Terrace Walk Way")
	compassPoints       = buildSet("East North South West")
)

// phraseReplacer holds the spellings that span several words.
var phraseReplacer = strings.NewReplacer(
	"(Arc)", "(ARC)", "A*Star", "A*STAR", "One-North", "one-north", "St Microelectronics", "STMicroelectronics", "St Engineering", "ST Engineering",
)

// spellings maps an upper-case word to its spelling, where formatWord's rules would give another.
var spellings = indexByUpperCase(
	// Acronyms with a vowel, and Roman numerals.
	`AA ABC ABI ALOG AMK AMTD APS ATM AYE AZ BCA BKE CAG CHIJMES CIMB CSI CTE DUO EBC ECP ESR EV GE HMGICS IBP ICB
	IHQ II III IKEA IMM INSEAD IOI ION ITE IV JEM KA KAP KED KPE LASALLE LTA MBER MOE NEX NNI NTU NTUC NUH NUHS NUS OCBC OUE
	PA PAP PIE PSA RELC SAFRA SIM SIT SLE SMU STI SUTD TIC TIMMAC TPE TUV SUD UB UE UIC UOB UP UPS URA UWCSEA WES YMCA YS YTL YWCA`,
	// Abbreviations and names without a vowel.
	`Bldg Blk Blks Ctr Ctrl Dr Jln Kg Ltd Mr Mt Ng Nth Pk Rd Sch St Sth Tg Tng`,
	// Brands.
	`A'Posh AceKidz AutoCare AutoCity AutoHub AutoPoint BeyondX BizCentral BizCentre BizHub BizPark BreadTalk CapitaGreen
	CapitaSky CapitaSpring CityCab CleanTech ComfortDelGro DistriCentre EagleWings EVOne ExxonMobil FairPrice FastParkNCharge
	FoodAxis HarbourFront Havelock2 HomeTeamNS i12 InterContinental iQuest iWOW LaunchPad MacPherson MacRitchie
	McDonald's McNair McNally MedTech MindChamps mTower OrangeTee SkyOasis SkyParc SkyPeak SkyTerrace SkyVille StarHub StorHub TradeHub VivoCity`,
)

func buildSet(words string) map[string]bool {
	set := map[string]bool{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

func indexByUpperCase(wordLists ...string) map[string]string {
	index := map[string]string{}
	for word := range strings.FieldsSeq(strings.Join(wordLists, " ")) {
		index[strings.ToUpper(word)] = word
	}
	return index
}
