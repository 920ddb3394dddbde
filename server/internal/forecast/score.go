package forecast

const decileCount = 10

// Mean is a running arithmetic mean.
type Mean struct {
	sum   float64
	count int
}

func (m *Mean) add(value float64) {
	m.sum += value
	m.count++
}

// GetValue returns the mean, which is NaN without values.
func (m Mean) GetValue() float64 {
	return m.sum / float64(m.count)
}

// GetCount returns the number of values.
func (m Mean) GetCount() int {
	return m.count
}

// BandScore holds the Brier scores of one band. A case is one charger in one pair of snapshots.
type BandScore struct {
	Band
	// PairCount is less than AvailablePairCount if the pairs were sampled.
	PairCount          int
	AvailablePairCount int
	// Model uses the weights fitted before the split, and Served uses ServedWeights.
	Model, Served, Persistence, Pattern Mean
}

// Decile compares the model's probabilities of a free connector in one tenth of the range with the outcomes.
type Decile struct {
	Predicted, Observed Mean
}

// Calibration holds the deciles in ascending order of probability.
type Calibration [decileCount]Decile

func (c *Calibration) addCase(probability, outcome float64) {
	decile := &c[min(int(probability*decileCount), decileCount-1)]
	decile.Predicted.add(probability)
	decile.Observed.add(outcome)
}

func computeSquaredError(probability, outcome float64) float64 {
	return (probability - outcome) * (probability - outcome)
}
