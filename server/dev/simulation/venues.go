package simulation

import "time"

// hourlyOccupancy holds the mean occupancy in percent at the start of each hour, Singapore time.
type hourlyOccupancy [24]float64

// venue describes one type of site: its names, its equipment and its daily cycle.
type venue struct {
	weight       int
	nameSuffixes []string
	levels       []string
	acPowersKw   []string
	dcPct        int
	// acSessionLength is the mean time for which an AC connector keeps its status.
	acSessionLength time.Duration
	weekday         hourlyOccupancy
	weekend         hourlyOccupancy
}

var (
	residentialWeekday = hourlyOccupancy{44, 44, 42, 40, 38, 34, 27, 19, 14, 12, 11, 11, 12, 12, 12, 13, 14, 17, 23, 30, 36, 40, 43, 44}
	residentialWeekend = hourlyOccupancy{42, 43, 42, 40, 38, 36, 32, 28, 24, 21, 19, 18, 18, 19, 20, 21, 22, 24, 27, 32, 38, 43, 46, 46}
	workplaceWeekend   = hourlyOccupancy{5, 5, 5, 5, 5, 5, 5, 6, 8, 11, 13, 14, 14, 13, 12, 11, 10, 9, 8, 7, 6, 6, 5, 5}
)

var housingVenue = &venue{
	nameSuffixes:    []string{"VIEW", "GREEN", "COURT", "GROVE", "VISTA", "SPRING"},
	levels:          []string{"L1", "L1", "L2A", "L2B", "L3A", "L3A", "L3B"},
	acPowersKw:      []string{"7.4", "7.4", "7.4", "7", "7", "7", "22"},
	dcPct:           5,
	acSessionLength: 150 * time.Minute,
	weekday:         residentialWeekday,
	weekend:         residentialWeekend,
}

var industrialVenue = &venue{
	weight:          18,
	nameSuffixes:    []string{"INDUSTRIAL PARK", "TECHPARK", "LOGISTICS HUB", "BIZHUB", "AUTO CENTRE"},
	levels:          []string{"L1", "L1", "L2"},
	acPowersKw:      []string{"7.4", "11", "22", "22"},
	dcPct:           65,
	acSessionLength: 2 * time.Hour,
	weekday:         hourlyOccupancy{14, 13, 12, 11, 10, 10, 12, 19, 29, 35, 36, 35, 38, 36, 32, 30, 28, 25, 20, 17, 16, 16, 15, 15},
	weekend:         workplaceWeekend,
}

// otherVenues are the sites outside public housing: industrial sites, malls, offices and condominiums.
var otherVenues = []*venue{
	industrialVenue,
	{
		weight:          32,
		nameSuffixes:    []string{"MALL", "PLAZA", "JUNCTION", "SHOPPING CENTRE", "GALLERIA", "SQUARE"},
		levels:          []string{"B1", "B1", "B2", "B3", "L4"},
		acPowersKw:      []string{"7.4", "22", "22", "43"},
		dcPct:           75,
		acSessionLength: 70 * time.Minute,
		weekday:         hourlyOccupancy{5, 3, 2, 2, 2, 2, 3, 6, 11, 17, 25, 39, 54, 52, 37, 29, 29, 36, 51, 60, 53, 35, 17, 8},
		weekend:         hourlyOccupancy{7, 4, 2, 2, 2, 2, 3, 5, 11, 22, 37, 53, 65, 66, 59, 54, 53, 57, 65, 67, 58, 39, 20, 10},
	},
	{
		weight:          28,
		nameSuffixes:    []string{"TOWER", "BUILDING", "CENTRE", "HOUSE", "EXCHANGE"},
		levels:          []string{"B1", "B2", "L3", "L5"},
		acPowersKw:      []string{"7.4", "11", "22", "22"},
		dcPct:           45,
		acSessionLength: 2 * time.Hour,
		weekday:         hourlyOccupancy{4, 4, 4, 4, 4, 4, 6, 15, 34, 50, 56, 55, 50, 51, 52, 48, 41, 31, 20, 13, 9, 7, 5, 4},
		weekend:         workplaceWeekend,
	},
	{
		weight:          22,
		nameSuffixes:    []string{"RESIDENCES", "SUITES", "CONDOMINIUM", "LODGE", "PARC"},
		levels:          []string{"B1", "B1", "B2", "L1"},
		acPowersKw:      []string{"3.7", "7.4", "7.4", "11"},
		dcPct:           10,
		acSessionLength: 3 * time.Hour,
		weekday:         residentialWeekday,
		weekend:         residentialWeekend,
	},
}

var dcPowersKw = []string{"30", "50", "50", "50", "60", "100", "100", "120", "120", "120", "180", "250"}

// Building names are invented, so that simulated status is never attributed to a real building.
var namePrefixes = []string{
	"ALBIZIA", "AMBERLEY", "ANGSANA", "BANYAN", "BAYFIELD", "BELINJAU", "CAMPHOR", "CASUARINA", "CEMPAKA", "CINNAMON",
	"CORALINE", "EASTBROOK", "EGRET", "FAIRMOUNT", "FLAMETREE", "FRANGIPANI", "HALCYON", "HELICONIA", "HORNBILL", "IXORA",
	"JACARANDA", "JELUTONG", "KAPOK", "KENANGA", "KESTREL", "KINGFISHER", "LANTANA", "MAHOGANY", "MERANTI", "MERBAU",
	"MONSOON", "NORTHWIND", "NUTMEG", "ORIOLE", "PALMYRA", "PELANGI", "RAINTREE", "SAGA", "SANDPIPER", "SERAYA",
	"SILVERLEAF", "STRAITS", "SUNBIRD", "TAMARIND", "TEMBUSU", "TRADEWIND", "VANDA", "WESTBAY",
}
