package forecast

import (
	"math/rand/v2"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFitRecoversGeneratingWeights(t *testing.T) {
	expected := Weights{0.5, 0.7, -2}
	random := rand.New(rand.NewPCG(1, 1))
	cases := make([]trainingCase, 100_000)
	for index := range cases {
		cases[index].features = features{offset: random.NormFloat64(), values: [...]float64{1, 2 * random.NormFloat64(), random.Float64()}}
		if random.Float64() < expected.predictFree(cases[index].features) {
			cases[index].outcome = 1
		}
	}

	weights, err := fitWeights(cases)

	require.NoError(t, err)
	assert.InDeltaSlice(t, expected[:], weights[:], 0.1)
}

func TestFitConvergesOnIdenticalCases(t *testing.T) {
	input := features{values: [...]float64{1, -2, 0.5}}

	weights, err := fitWeights(slices.Repeat([]trainingCase{{features: input, outcome: 1}}, 1000))

	require.NoError(t, err)
	assert.Greater(t, weights.predictFree(input), 0.99)
}
