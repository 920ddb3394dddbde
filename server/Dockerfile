FROM golang:1.26 AS build
WORKDIR /src
# The image sets GOTOOLCHAIN=local, which fails if go.mod names a newer patch release.
ENV GOTOOLCHAIN=auto
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -ldflags='-s -w' -o /kosong ./cmd/kosong

# This base has the CA certificates that DataMall, SMTP and S3 need, and no shell.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /kosong /usr/local/bin/kosong
ENV HTTP_ADDR=:8080
EXPOSE 8080
ENTRYPOINT ["kosong"]
CMD ["serve"]
