package forecast

import (
	"fmt"
	"math"
)

const (
	maxIterationCount    = 50
	convergenceTolerance = 1e-6
	// ridgePenalty keeps the solution finite if the features are collinear or separate the outcomes.
	ridgePenalty = 1.0
)

// uncorrectedWeights reproduce the Markov model. The fit starts from them, and the penalty pulls toward them.
var uncorrectedWeights = Weights{0, 1, 0}

type trainingCase struct {
	features
	// outcome is 1 if a connector was free at the target time, and 0 otherwise.
	outcome float64
}

// fitWeights is a logistic regression by Newton's method. It rounds to two decimals, as ServedWeights is written.
func fitWeights(cases []trainingCase) (Weights, error) {
	weights := uncorrectedWeights
	for range maxIterationCount {
		largestChange := 0.0
		for index, change := range computeNewtonStep(cases, weights) {
			// A full step can overshoot far from the solution.
			weights[index] += max(-1, min(change, 1))
			largestChange = max(largestChange, math.Abs(change))
		}
		if largestChange < convergenceTolerance {
			for index, weight := range weights {
				weights[index] = math.Round(weight*100) / 100
			}
			return weights, nil
		}
	}
	return Weights{}, fmt.Errorf("fit on %d cases did not converge in %d iterations", len(cases), maxIterationCount)
}

func computeNewtonStep(cases []trainingCase, weights Weights) Weights {
	var gradient Weights
	var hessian [weightCount]Weights
	for index := range weights {
		gradient[index] = ridgePenalty * (uncorrectedWeights[index] - weights[index])
		hessian[index][index] = ridgePenalty
	}
	for _, training := range cases {
		probability := weights.predictFree(training.features)
		for row, rowValue := range training.values {
			gradient[row] += (probability - training.outcome) * rowValue
			for column, columnValue := range training.values {
				hessian[row][column] += probability * (1 - probability) * rowValue * columnValue
			}
		}
	}
	return solveLinearSystem(hessian, gradient)
}

// solveLinearSystem is Gauss-Jordan elimination. It needs no pivoting because matrix is positive definite.
func solveLinearSystem(matrix [weightCount]Weights, vector Weights) Weights {
	for pivot := range matrix {
		for row := range matrix {
			if row == pivot {
				continue
			}
			factor := matrix[row][pivot] / matrix[pivot][pivot]
			for column := range matrix[row] {
				matrix[row][column] -= factor * matrix[pivot][column]
			}
			vector[row] -= factor * vector[pivot]
		}
	}
	for row := range vector {
		vector[row] /= matrix[row][row]
	}
	return vector
}
