package httpapi

import (
	"errors"

	"github.com/gofiber/fiber/v2"

	"kosong/internal/alert"
	"kosong/internal/charger"
	"kosong/internal/httpapi/oapi"
)

// ListSubscriptions returns the install's active and recently ended subscriptions.
func (s *Server) ListSubscriptions(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	subscriptions, err := alert.ListSubscriptions(c.UserContext(), s.DB, install.InstallID, s.Clock.Now())
	if err != nil {
		return err
	}
	return c.JSON(oapi.SubscriptionList{Subscriptions: convertSlice(subscriptions, convertSubscription)})
}

// PutSubscription creates a subscription or sets its current.
func (s *Server) PutSubscription(c *fiber.Ctx) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	var body oapi.SubscriptionRequest
	if err := s.decodeBody(c, "SubscriptionRequest", &body); err != nil {
		return err
	}
	current, err := parseCurrent(body.Current)
	if err != nil {
		return err
	}
	request := alert.Request{
		InstallID: install.InstallID,
		ChargerID: body.ChargerID,
		Kind:      alert.Kind(body.Kind),
		Current:   current,
		ExpiresAt: body.ExpiresAt,
	}
	subscription, err := alert.PutSubscription(c.UserContext(), s.DB, request, s.Clock.Now())
	if err != nil {
		return convertSubscriptionError(err)
	}
	return c.JSON(convertSubscription(subscription))
}

// CancelSubscription cancels one of the install's subscriptions.
func (s *Server) CancelSubscription(c *fiber.Ctx, id oapi.ResourceID) error {
	install, err := s.authenticateRequest(c)
	if err != nil {
		return err
	}
	if err := alert.CancelSubscription(c.UserContext(), s.DB, install.InstallID, id, s.Clock.Now()); err != nil {
		return convertSubscriptionError(err)
	}
	return c.SendStatus(fiber.StatusNoContent)
}

func convertSubscription(subscription alert.Subscription) oapi.Subscription {
	converted := oapi.Subscription{
		ID:          subscription.ID,
		ChargerID:   subscription.ChargerID,
		ChargerName: subscription.ChargerName,
		Kind:        oapi.SubscriptionKind(subscription.Kind),
		State:       oapi.SubscriptionState(subscription.State),
		CreatedAt:   subscription.CreatedAt,
		ExpiresAt:   subscription.ExpiresAt,
		EndedAt:     subscription.EndedAt,
	}
	if subscription.Current != charger.CurrentAll {
		converted.Current = new(oapi.Current(subscription.Current))
	}
	return converted
}

func convertSubscriptionError(err error) error {
	switch {
	case errors.Is(err, alert.ErrNotFound), errors.Is(err, charger.ErrNotFound):
		return newError(fiber.StatusNotFound, oapi.ErrorCodeNotFound, "%s", err)
	case errors.Is(err, alert.ErrAlreadyFree):
		return newError(fiber.StatusConflict, oapi.ErrorCodeAlreadyFree, "%s", err)
	case errors.Is(err, alert.ErrSubscriptionLimit):
		return newError(fiber.StatusConflict, oapi.ErrorCodeSubscriptionLimit, "%s", err)
	default:
		return convertDeviceError(err)
	}
}
