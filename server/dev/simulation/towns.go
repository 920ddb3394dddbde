package simulation

// town describes where one planning area's chargers are. Coordinates and their standard deviations are in degrees.
type town struct {
	district     string
	weight       int
	housingPct   int
	isIndustrial bool
	lat, lng     float64
	latDeviation float64
	lngDeviation float64
	postalSector string
	streets      []string
}

var towns = []town{
	{"Ang Mo Kio", 107, 72, false, 1.371, 103.844, 0.006, 0.008, "56", []string{"ANG MO KIO AVENUE 3", "ANG MO KIO AVENUE 8", "ANG MO KIO AVENUE 10", "ANG MO KIO STREET 22", "ANG MO KIO STREET 44"}},
	{"Bedok", 137, 76, false, 1.327, 103.929, 0.006, 0.012, "46", []string{"BEDOK NORTH AVENUE 4", "BEDOK SOUTH ROAD", "NEW UPPER CHANGI ROAD", "CHAI CHEE STREET", "BEDOK NORTH STREET 3"}},
	{"Bishan", 57, 65, false, 1.352, 103.844, 0.006, 0.007, "57", []string{"BISHAN STREET 13", "BISHAN STREET 22", "SIN MING AVENUE", "SHUNFU ROAD"}},
	{"Boon Lay", 9, 0, true, 1.317, 103.703, 0.005, 0.008, "61", []string{"JALAN BUROH", "CHIN BEE DRIVE", "INTERNATIONAL ROAD"}},
	{"Bukit Batok", 83, 67, false, 1.350, 103.749, 0.007, 0.007, "65", []string{"BUKIT BATOK CENTRAL", "BUKIT BATOK EAST AVENUE 5", "BUKIT BATOK WEST AVENUE 6", "BUKIT BATOK STREET 21"}},
	{"Bukit Merah", 137, 70, false, 1.283, 103.821, 0.006, 0.010, "15", []string{"JALAN BUKIT MERAH", "HENDERSON ROAD", "TELOK BLANGAH DRIVE", "REDHILL CLOSE", "KIM TIAN ROAD"}},
	{"Bukit Panjang", 62, 90, false, 1.384, 103.768, 0.006, 0.004, "67", []string{"FAJAR ROAD", "SEGAR ROAD", "PETIR ROAD", "SENJA LINK"}},
	{"Bukit Timah", 22, 20, false, 1.333, 103.785, 0.008, 0.012, "59", []string{"TOH YI DRIVE", "KING ALBERT PARK", "SIXTH AVENUE", `QUEEN\'S ROAD`}},
	{"Changi", 15, 0, true, 1.358, 103.988, 0.012, 0.005, "81", []string{"AIRPORT BOULEVARD", "AIRPORT CARGO ROAD", "ALPS AVENUE"}},
	{"Choa Chu Kang", 97, 79, false, 1.384, 103.746, 0.009, 0.005, "68", []string{"CHOA CHU KANG AVENUE 4", "CHOA CHU KANG CRESCENT", "TECK WHYE LANE", "KEAT HONG CLOSE"}},
	{"Clementi", 58, 57, false, 1.314, 103.764, 0.009, 0.005, "12", []string{"CLEMENTI AVENUE 2", "CLEMENTI AVENUE 5", "WEST COAST ROAD", "CLEMENTI WEST STREET 1"}},
	{"Downtown Core", 86, 0, false, 1.284, 103.851, 0.007, 0.003, "04", []string{"ROBINSON ROAD", "SHENTON WAY", "CECIL STREET", "ANSON ROAD", "BEACH ROAD"}},
	{"Geylang", 118, 55, false, 1.321, 103.890, 0.007, 0.008, "38", []string{"ALJUNIED CRESCENT", "SIMS DRIVE", "CIRCUIT ROAD", "UBI AVENUE 1", "EUNOS CRESCENT"}},
	{"Hougang", 123, 79, false, 1.368, 103.888, 0.011, 0.006, "53", []string{"HOUGANG AVENUE 1", "HOUGANG AVENUE 8", "HOUGANG STREET 51", "BUANGKOK LINK", "UPPER SERANGOON ROAD"}},
	{"Jurong East", 77, 61, false, 1.338, 103.740, 0.008, 0.005, "60", []string{"JURONG EAST STREET 13", "JURONG EAST STREET 24", "TOH GUAN ROAD", "TEBAN GARDENS ROAD"}},
	{"Jurong West", 136, 74, false, 1.344, 103.706, 0.007, 0.012, "64", []string{"JURONG WEST STREET 42", "JURONG WEST STREET 65", "JURONG WEST STREET 81", "BOON LAY DRIVE", "CORPORATION DRIVE"}},
	{"Kallang", 93, 68, false, 1.315, 103.863, 0.006, 0.007, "33", []string{"BENDEMEER ROAD", "BOON KENG ROAD", "GEYLANG BAHRU", `ST. GEORGE\'S ROAD`}},
	{"Marine Parade", 26, 54, false, 1.304, 103.905, 0.003, 0.006, "44", []string{"MARINE DRIVE", "MARINE TERRACE", "MARINE PARADE ROAD"}},
	{"Museum", 10, 0, false, 1.297, 103.848, 0.002, 0.003, "17", []string{"BRAS BASAH ROAD", "STAMFORD ROAD", "PENANG ROAD"}},
	{"Newton", 7, 0, false, 1.309, 103.839, 0.003, 0.004, "22", []string{"CAIRNHILL ROAD", "CLEMENCEAU AVENUE NORTH"}},
	{"Novena", 48, 46, false, 1.324, 103.848, 0.003, 0.008, "32", []string{"BALESTIER ROAD", "WHAMPOA DRIVE", "THOMSON ROAD", "AH HOOD ROAD"}},
	{"Orchard", 35, 0, false, 1.304, 103.833, 0.002, 0.005, "23", []string{"ORCHARD ROAD", "SCOTTS ROAD", "SOMERSET ROAD"}},
	{"Outram", 20, 50, false, 1.283, 103.843, 0.003, 0.003, "05", []string{"CHIN SWEE ROAD", "UPPER CROSS STREET", "NEW BRIDGE ROAD"}},
	{"Pasir Ris", 68, 78, false, 1.372, 103.955, 0.004, 0.010, "51", []string{"PASIR RIS DRIVE 6", "PASIR RIS STREET 11", "PASIR RIS STREET 71", "ELIAS ROAD"}},
	{"Pioneer", 7, 0, true, 1.320, 103.679, 0.005, 0.005, "62", []string{"JOO KOON CIRCLE", "BENOI ROAD", "GUL WAY"}},
	{"Punggol", 99, 89, false, 1.403, 103.907, 0.005, 0.007, "82", []string{"PUNGGOL FIELD", "PUNGGOL DRIVE", "EDGEFIELD PLAINS", "SUMANG WALK", "NORTHSHORE DRIVE"}},
	{"Queenstown", 124, 36, false, 1.298, 103.794, 0.008, 0.011, "14", []string{"COMMONWEALTH DRIVE", "DAWSON ROAD", "DOVER CRESCENT", "GHIM MOH LINK", "STIRLING ROAD"}},
	{"Rochor", 23, 35, false, 1.304, 103.854, 0.004, 0.002, "18", []string{"BENCOOLEN STREET", "JALAN BESAR", "WATERLOO STREET"}},
	{"Seletar", 3, 0, true, 1.414, 103.866, 0.003, 0.003, "79", []string{"SELETAR AEROSPACE VIEW", "SELETAR AEROSPACE RISE"}},
	{"Sembawang", 65, 62, false, 1.450, 103.819, 0.005, 0.007, "75", []string{"CANBERRA ROAD", "SEMBAWANG CRESCENT", "ADMIRALTY LINK", "WELLINGTON CIRCLE"}},
	{"Sengkang", 126, 93, false, 1.391, 103.891, 0.004, 0.011, "54", []string{"ANCHORVALE LINK", "COMPASSVALE DRIVE", "RIVERVALE CRESCENT", "FERNVALE ROAD", "SENGKANG EAST WAY"}},
	{"Serangoon", 59, 56, false, 1.364, 103.870, 0.010, 0.004, "55", []string{"SERANGOON AVENUE 2", "SERANGOON NORTH AVENUE 4", "SERANGOON CENTRAL", "LORONG LEW LIAN"}},
	{"Singapore River", 18, 0, false, 1.290, 103.840, 0.002, 0.005, "16", []string{"HAVELOCK ROAD", "ROBERTSON QUAY", "MERCHANT ROAD"}},
	{"Southern Islands", 7, 0, false, 1.250, 103.826, 0.003, 0.008, "09", []string{"SILOSO ROAD", "OCEAN WAY", "ARTILLERY AVENUE"}},
	{"Sungei Kadut", 9, 0, true, 1.413, 103.754, 0.008, 0.004, "72", []string{"SUNGEI KADUT LOOP", "KRANJI WAY", "MANDAI ESTATE"}},
	{"Tampines", 183, 71, false, 1.352, 103.947, 0.008, 0.009, "52", []string{"TAMPINES AVENUE 5", "TAMPINES STREET 21", "TAMPINES STREET 45", "TAMPINES STREET 86", "SIMEI STREET 1"}},
	{"Tanglin", 10, 0, false, 1.309, 103.818, 0.006, 0.006, "25", []string{"TANGLIN ROAD", "DEMPSEY ROAD", "STEVENS ROAD"}},
	{"Tengah", 8, 100, false, 1.359, 103.733, 0.003, 0.003, "69", []string{"PLANTATION CRESCENT", "TENGAH GARDEN AVENUE"}},
	{"Toa Payoh", 107, 78, false, 1.336, 103.856, 0.004, 0.012, "31", []string{"LORONG 1 TOA PAYOH", "LORONG 5 TOA PAYOH", "TOA PAYOH EAST", "POTONG PASIR AVENUE 1", "BIDADARI PARK DRIVE"}},
	{"Tuas", 11, 0, true, 1.322, 103.642, 0.010, 0.008, "63", []string{"TUAS AVENUE 8", "TUAS SOUTH AVENUE 2", "TUAS LINK 1"}},
	{"Woodlands", 152, 72, false, 1.439, 103.792, 0.005, 0.010, "73", []string{"WOODLANDS AVENUE 6", "WOODLANDS DRIVE 50", "WOODLANDS RING ROAD", "WOODLANDS STREET 13", "MARSILING LANE"}},
	{"Yishun", 112, 74, false, 1.427, 103.838, 0.006, 0.006, "76", []string{"YISHUN RING ROAD", "YISHUN AVENUE 6", "YISHUN AVENUE 11", "YISHUN STREET 22", "YISHUN STREET 81"}},
}
