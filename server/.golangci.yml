version: '2'
linters:
  default: standard
  enable:
    - bodyclose
    - copyloopvar
    - errorlint
    - gocritic
    - intrange
    - modernize
    - nolintlint
    - revive
    - rowserrcheck
    - sloglint
    - sqlclosecheck
    - testifylint
    - unconvert
    - unparam
    - usestdlibvars
    - usetesting
  settings:
    testifylint:
      # Rates and percentages are rounded before they are compared, so equality is exact.
      disable: [float-compare]
  exclusions:
    presets: [comments, std-error-handling]
formatters:
  enable: [gofmt]
