package config

import (
	"errors"
	"fmt"
	"reflect"
	"strconv"

	"github.com/caarlos0/env/v11"
)

// parseEnvironment also returns the valid settings after an error, so that the caller can validate those.
func parseEnvironment[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{
		Environment: environment,
		FuncMap:     map[reflect.Type]env.ParserFunc{reflect.TypeFor[int](): parsePositiveInteger},
	})
	aggregate, isAggregate := errors.AsType[env.AggregateError](err)
	if !isAggregate {
		return settings, err
	}
	for index, problem := range aggregate.Errors {
		// The library names the struct field, but an operator knows only the variable.
		if parseError, isParseError := errors.AsType[env.ParseError](problem); isParseError {
			field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
			aggregate.Errors[index] = fmt.Errorf("%s %w", field.Tag.Get("env"), parseError.Err)
		}
	}
	return settings, errors.Join(aggregate.Errors...)
}

func parsePositiveInteger(text string) (any, error) {
	value, err := strconv.Atoi(text)
	if err != nil {
		return nil, fmt.Errorf("must be an integer, got %q", text)
	}
	if value < 1 {
		return nil, fmt.Errorf("must be positive, got %d", value)
	}
	return value, nil
}
