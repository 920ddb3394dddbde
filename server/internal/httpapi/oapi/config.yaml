package: oapi
output: oapi.gen.go
generate:
  models: true
  fiber-server: true
compatibility:
  always-prefix-enum-values: true
output-options:
  name-normalizer: ToCamelCaseWithInitialisms
  # ClientMessage and ServerMessage are referenced by no route.
  skip-prune: true
