package main

import (
	"encoding/json"
	"fmt"
	"io"
	"strconv"
	"text/tabwriter"
	"time"

	"github.com/spf13/cobra"

	"kosong/internal/database"
	"kosong/internal/forecast"
	"kosong/internal/sgtime"
)

func newBacktestCommand() *cobra.Command {
	var splitDate string
	var isJSON bool
	command := &cobra.Command{
		Use:   "backtest --split-date <YYYY-MM-DD>",
		Short: "Score the forecast on stored samples",
		Long: "Takes history and weights from the samples before the split date, and scores the forecast on the pairs of\n" +
			"snapshots from that date on. Needs only DATABASE_URL, and writes nothing.",
		Args: cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			split, err := time.ParseInLocation(time.DateOnly, splitDate, sgtime.Location)
			if err != nil {
				return fmt.Errorf("--split-date must be a date in the form YYYY-MM-DD, got %q", splitDate)
			}
			db, err := openDatabase()
			if err != nil {
				return err
			}
			defer database.Close(db)
			report, err := forecast.RunBacktest(command.Context(), db, split)
			if err != nil {
				return err
			}
			if isJSON {
				return writeBacktestJSON(command.OutOrStdout(), report)
			}
			return writeBacktestTables(command.OutOrStdout(), report)
		},
	}
	command.Flags().StringVar(&splitDate, "split-date", "", "first day to score, from midnight in Singapore (required)")
	command.Flags().BoolVar(&isJSON, "json", false, "print the Brier scores as JSON")
	return command
}

func writeBacktestJSON(output io.Writer, report forecast.Report) error {
	type bandJSON struct {
		MaxMinutes            int      `json:"maxMinutes"`
		PairCount             int      `json:"pairCount"`
		ModelBrierScore       *float64 `json:"modelBrierScore"`
		PersistenceBrierScore *float64 `json:"persistenceBrierScore"`
		PatternBrierScore     *float64 `json:"patternBrierScore"`
	}
	bands := make([]bandJSON, len(report.Bands))
	for index, band := range report.Bands {
		bands[index] = bandJSON{MaxMinutes: band.MaxMinutes, PairCount: band.PairCount}
		if band.Model.GetCount() > 0 {
			bands[index].ModelBrierScore = new(band.Model.GetValue())
			bands[index].PersistenceBrierScore = new(band.Persistence.GetValue())
			bands[index].PatternBrierScore = new(band.Pattern.GetValue())
		}
	}
	return json.NewEncoder(output).Encode(map[string][]bandJSON{"bands": bands})
}

func writeBacktestTables(output io.Writer, report forecast.Report) error {
	table := tabwriter.NewWriter(output, 0, 0, 2, ' ', tabwriter.AlignRight)

	fmt.Fprintln(table, "Brier score (lower is better)")
	fmt.Fprintln(table, "Minutes\tPairs\tCases\tModel\tNo change\tPattern only\tModel vs no change\t")
	for _, band := range report.Bands {
		fmt.Fprintf(table, "%d-%d\t%s\t%d\t%s\t%s\t%s\t%s\t\n", band.MinMinutes, band.MaxMinutes, formatPairCount(band), band.Model.GetCount(),
			formatMean(band.Model), formatMean(band.Persistence), formatMean(band.Pattern), formatRelativeScore(band))
	}

	fmt.Fprintln(table, "\nCalibration of the probability of a free connector")
	fmt.Fprintln(table, "Decile\tCases\tPredicted\tObserved\t")
	for index, decile := range report.Calibration {
		fmt.Fprintf(table, "%d-%d%%\t%d\t%s\t%s\t\n", index*10, (index+1)*10, decile.Predicted.GetCount(),
			formatMean(decile.Predicted), formatMean(decile.Observed))
	}

	fmt.Fprintf(table, "\nWeights fitted on %d cases before the split: %v\n", report.TrainingCaseCount, report.Weights)
	if report.Weights == forecast.ServedWeights {
		fmt.Fprintln(table, "The API serves these weights.")
	} else {
		fmt.Fprintf(table, "The API serves the weights %v, which score by band:", forecast.ServedWeights)
		for _, band := range report.Bands {
			fmt.Fprint(table, " ", formatMean(band.Served))
		}
		fmt.Fprintln(table)
	}
	return table.Flush()
}

func formatPairCount(band forecast.BandScore) string {
	if band.PairCount < band.AvailablePairCount {
		return fmt.Sprintf("%d sampled of %d", band.PairCount, band.AvailablePairCount)
	}
	return strconv.Itoa(band.PairCount)
}

func formatMean(mean forecast.Mean) string {
	if mean.GetCount() == 0 {
		return "-"
	}
	return fmt.Sprintf("%.4f", mean.GetValue())
}

func formatRelativeScore(band forecast.BandScore) string {
	if band.Persistence.GetCount() == 0 || band.Persistence.GetValue() == 0 {
		return "-"
	}
	return fmt.Sprintf("%+.1f%%", 100*(band.Model.GetValue()/band.Persistence.GetValue()-1))
}
