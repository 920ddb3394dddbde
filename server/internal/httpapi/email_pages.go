package httpapi

import (
	_ "embed"
	"errors"
	"html/template"

	"github.com/gofiber/fiber/v2"
	"github.com/google/uuid"

	"kosong/internal/digest"
	"kosong/internal/httpapi/oapi"
)

//go:embed email_page.html
var emailPageSource string

var emailPageTemplate = template.Must(template.New("emailPage").Parse(emailPageSource))

// emailPage is a page behind a link in an email. Its button, if any, posts to the page's own URL.
type emailPage struct {
	Title  string
	Text   string
	Button string
}

var (
	confirmationPage = emailPage{
		Title:  "Confirm your email",
		Text:   "Get new EV chargers and price changes at this address every Monday morning.",
		Button: "Confirm email",
	}
	confirmedPage = emailPage{
		Title: "Email confirmed",
		Text:  "Your digest arrives on Mondays at 08:00, in weeks when there is something new. You can close this page.",
	}
	expiredLinkPage = emailPage{
		Title: "This link has expired",
		Text:  "To get a new one, open Settings in the Kosong app and enter your email again.",
	}
	unsubscribePage = emailPage{
		Title:  "Stop these emails?",
		Text:   "We will delete your address. Notifications in the app stay as they are.",
		Button: "Unsubscribe",
	}
	unsubscribedPage = emailPage{
		Title: "You're unsubscribed",
		Text:  "We have deleted your address. You can add it again in the app's Settings.",
	}
)

// GetEmailConfirmationPage asks for the confirmation and changes nothing, because mail scanners open links.
func (s *Server) GetEmailConfirmationPage(c *fiber.Ctx, params oapi.GetEmailConfirmationPageParams) error {
	return sendConfirmationResult(c, confirmationPage, s.Digests.CheckEmailToken(c.UserContext(), parseEmailToken(params.Token)))
}

// ConfirmEmail confirms the address of the token.
func (s *Server) ConfirmEmail(c *fiber.Ctx, params oapi.ConfirmEmailParams) error {
	return sendConfirmationResult(c, confirmedPage, s.Digests.ConfirmEmail(c.UserContext(), parseEmailToken(params.Token)))
}

// GetEmailUnsubscribePage asks whether to unsubscribe and changes nothing.
func (s *Server) GetEmailUnsubscribePage(c *fiber.Ctx, _ oapi.GetEmailUnsubscribePageParams) error {
	return sendEmailPage(c, unsubscribePage)
}

// UnsubscribeEmail deletes the address of the token. Mail clients call it for one-click unsubscribe.
func (s *Server) UnsubscribeEmail(c *fiber.Ctx, params oapi.UnsubscribeEmailParams) error {
	if err := s.Digests.UnsubscribeEmail(c.UserContext(), parseEmailToken(params.Token)); err != nil {
		return err
	}
	return sendEmailPage(c, unsubscribedPage)
}

// parseEmailToken returns the nil UUID, which no address has, for a malformed token.
func parseEmailToken(text string) uuid.UUID {
	token, err := uuid.Parse(text)
	if err != nil {
		return uuid.Nil
	}
	return token
}

func sendConfirmationResult(c *fiber.Ctx, successPage emailPage, err error) error {
	if errors.Is(err, digest.ErrUnknownToken) {
		return sendEmailPage(c.Status(fiber.StatusNotFound), expiredLinkPage)
	}
	if err != nil {
		return err
	}
	return sendEmailPage(c, successPage)
}

func sendEmailPage(c *fiber.Ctx, page emailPage) error {
	c.Set(fiber.HeaderContentSecurityPolicy, "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'")
	// The URL holds the token.
	c.Set(fiber.HeaderReferrerPolicy, "no-referrer")
	return emailPageTemplate.Execute(c.Type("html", "utf-8"), page)
}
