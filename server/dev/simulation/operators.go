package simulation

// rate is a price per kWh in units of 0.0001 SGD, the feed's precision. Zero means that no rate is published.
type rate int

// operator holds an operator's share of housing and other sites, and its typical rates.
type operator struct {
	legalName     string
	housingWeight int
	otherWeight   int
	acRate        rate
	dcRate        rate
}

// The operators with housing sites come first. Each has one national tariff; the others set rates by site.
var operators = []operator{
	{"SP MOBILITY PTE. LTD.", 379, 321, 6976, 8393},
	{"COMFORTDELGRO ENGIE PTE. LTD.", 359, 208, 6950, 7599},
	{"SHELL SINGAPORE PTE. LTD.", 394, 67, 6900, 8600},
	{"CHARGE+ PTE. LTD.", 336, 112, 6490, 7520},
	{"STRIDES YTL PTE. LTD.", 318, 11, 6980, 8070},
	{"VOLT SINGAPORE PTE. LTD.", 0, 77, 6500, 7300},
	{"MNL SOLUTIONS PTE. LTD.", 0, 36, 5450, 6400},
	{"EV MOBILITY PTE. LTD.", 0, 25, 5980, 6590},
	{"NOVOWATT PTE. LTD.", 0, 24, 5300, 6500},
	{"FASTPARKNCHARGE PTE. LTD.", 0, 20, 6700, 7400},
	{"TESLA MOTORS SINGAPORE PRIVATE LIMITED", 0, 17, 0, 8700},
	{"KED ENERGY PTE. LTD.", 0, 17, 7200, 7800},
	{"EIGEN ENERGY PTE. LTD.", 0, 17, 5800, 6400},
	{"ST ENGINEERING URBAN SOLUTIONS LTD.", 0, 16, 0, 0},
	{"CITY ENERGY GO PTE. LTD.", 0, 10, 6500, 7000},
	{"EVONE CHARGING PTE. LTD.", 0, 10, 0, 0},
	{"UP SOLUTIONS PTE. LTD.", 0, 7, 4800, 5000},
	{"SOLATEKS PTE. LTD.", 0, 6, 0, 0},
	{"AIRETEC PTE. LTD.", 0, 5, 5000, 6000},
	{"GREAT CHARGE PTE. LTD.", 0, 4, 5451, 5451},
	{"BUSWAYS PTE. LTD.", 0, 4, 5800, 6000},
	{"G. TECH PTE. LTD.", 0, 3, 5300, 7100},
	{"UNION GAS PTE. LTD.", 0, 3, 0, 0},
	{"ENEREADY PTE. LTD.", 0, 3, 4300, 5000},
	{"WES CARES ENERGY PTE. LTD.", 0, 3, 5500, 5000},
}

const (
	nationalOperatorCount    = 5
	fluctuatingOperatorIndex = 4
)
