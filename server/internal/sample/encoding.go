package sample

import (
	"cmp"
	"encoding/binary"
	"errors"
	"fmt"
	"slices"

	"kosong/internal/charger"
)

// The encoding is five columns of unsigned varints: the difference from the previous charger number, Free, Total,
// DCFree and DCTotal. Columns compress better than rows, because the first is nearly all 1 and the last two mostly 0.
const columnCount = 5

func encodeSamples(samples []Sample) ([]byte, error) {
	sorted := slices.Clone(samples)
	slices.SortFunc(sorted, func(a, b Sample) int { return cmp.Compare(a.ChargerNumber, b.ChargerNumber) })

	var columns [columnCount][]byte
	var previousNumber int32
	for _, sample := range sorted {
		status := sample.Status
		if !isValidStatus(status) {
			return nil, fmt.Errorf("charger number %d has inconsistent counts %+v", sample.ChargerNumber, status)
		}
		if status.Total == 0 {
			continue
		}
		if sample.ChargerNumber <= previousNumber {
			return nil, fmt.Errorf("charger number %d is duplicated or not positive", sample.ChargerNumber)
		}
		values := [columnCount]int{int(sample.ChargerNumber - previousNumber), status.Free, status.Total, status.DCFree, status.DCTotal}
		for column, value := range values {
			columns[column] = binary.AppendUvarint(columns[column], uint64(value))
		}
		previousNumber = sample.ChargerNumber
	}
	return slices.Concat(columns[:]...), nil
}

func isValidStatus(status charger.LiveStatus) bool {
	ac, dc := status.GetCounts(charger.CurrentAC), status.GetCounts(charger.CurrentDC)
	return 0 <= ac.Free && ac.Free <= ac.Total && 0 <= dc.Free && dc.Free <= dc.Total
}

func decodeSamples(data []byte) ([]Sample, error) {
	values := make([]int, 0, len(data))
	for len(data) > 0 {
		value, byteCount := binary.Uvarint(data)
		if byteCount <= 0 {
			return nil, errors.New("invalid varint")
		}
		values = append(values, int(value))
		data = data[byteCount:]
	}
	if len(values)%columnCount != 0 {
		return nil, fmt.Errorf("value count %d is not a multiple of %d", len(values), columnCount)
	}

	samples := make([]Sample, len(values)/columnCount)
	var number int32
	for index := range samples {
		getValue := func(column int) int { return values[column*len(samples)+index] }
		number += int32(getValue(0))
		samples[index] = Sample{
			ChargerNumber: number,
			Status:        charger.LiveStatus{Free: getValue(1), Total: getValue(2), DCFree: getValue(3), DCTotal: getValue(4)},
		}
	}
	return samples, nil
}
