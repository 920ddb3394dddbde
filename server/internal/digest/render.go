package digest

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"github.com/google/uuid"

	"kosong/internal/alert"
	"kosong/internal/mail"
	"kosong/internal/sgtime"
)

const maxSectionRowCount = 15

var (
	//go:embed templates
	templateFiles embed.FS
	htmlTemplate  = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/mail.html"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/mail.txt"))
)

// mailView fills both templates.
type mailView struct {
	Subject         string
	Heading         string
	Introduction    string
	ConfirmationURL string
	Sections        []mailSection
	// DataDate is the access date in the licence notice, which only a digest has.
	DataDate       string
	UnsubscribeURL string
}

type mailSection struct {
	Title        string
	Rows         []mailRow
	OmittedCount int
}

type mailRow struct {
	Title  string
	Detail string
}

func (s *Service) renderConfirmationMail(email emailRow) (mail.Message, error) {
	return renderMail(email.Address, mailView{
		Subject:         "Confirm your email for the Kosong weekly digest",
		Heading:         "Confirm your email",
		Introduction:    "Confirm this address to get new EV chargers and price changes every Monday morning. The link works for 7 days.",
		ConfirmationURL: s.buildLink("confirm", email.Token),
		UnsubscribeURL:  s.buildLink("unsubscribe", email.Token),
	})
}

func (s *Service) renderDigestMail(address string, token uuid.UUID, selected content) (mail.Message, error) {
	dataDate := selected.PeriodEnd.In(sgtime.Location).Format("2 January 2006")
	return renderMail(address, mailView{
		Subject:        "Kosong weekly: " + selected.formatSummary(),
		Heading:        "Your weekly digest",
		Introduction:   fmt.Sprintf("%s in the week to %s.", selected.formatSummary(), dataDate),
		Sections:       buildSections(selected),
		DataDate:       dataDate,
		UnsubscribeURL: s.buildLink("unsubscribe", token),
	})
}

func buildSections(selected content) []mailSection {
	var chargerRows, priceRows []mailRow
	for _, added := range selected.NewChargers {
		detail := fmt.Sprintf("%s · %s · %s", added.District, added.Operator, formatCount(added.ConnectorCount, "connector"))
		chargerRows = append(chargerRows, mailRow{Title: added.Name, Detail: detail})
	}
	for _, group := range selected.PriceChanges {
		subject := formatCount(group.ChargerCount, "charger")
		if group.ChargerCount == 1 {
			subject = group.Chargers[0].Name
		}
		detail := fmt.Sprintf("%s %s", group.Current, alert.FormatPriceChange(group.OldPrice, group.NewPrice))
		priceRows = append(priceRows, mailRow{Title: group.Operator + ", " + subject, Detail: detail})
	}
	return appendSection(appendSection(nil, "New chargers", chargerRows), "Price changes", priceRows)
}

func appendSection(sections []mailSection, title string, rows []mailRow) []mailSection {
	if len(rows) == 0 {
		return sections
	}
	shownCount := min(len(rows), maxSectionRowCount)
	return append(sections, mailSection{Title: title, Rows: rows[:shownCount], OmittedCount: len(rows) - shownCount})
}

func (s *Service) buildLink(action string, token uuid.UUID) string {
	return fmt.Sprintf("%s/digest/%s?token=%s", s.publicURL, action, token)
}

func renderMail(address string, view mailView) (mail.Message, error) {
	var text, html strings.Builder
	if err := textTemplate.Execute(&text, view); err != nil {
		return mail.Message{}, fmt.Errorf("render text mail: %w", err)
	}
	if err := htmlTemplate.Execute(&html, view); err != nil {
		return mail.Message{}, fmt.Errorf("render HTML mail: %w", err)
	}
	return mail.Message{To: address, Subject: view.Subject, Text: text.String(), HTML: html.String(), UnsubscribeURL: view.UnsubscribeURL}, nil
}
