package httpapi

import (
	"net/netip"
	"slices"
	"strings"

	"github.com/gofiber/fiber/v2"
)

// An IPv6 subscriber controls a whole /64, so it counts as one address.
const ipv6SubscriberPrefixLength = 64

// getClientAddress returns the key for per-address limits. It must not be logged.
//
// X-Forwarded-For is read from the right, up to the first hop that is not a trusted proxy.
// Fiber's c.IP takes the leftmost entry, which the client chooses.
func (s *Server) getClientAddress(c *fiber.Ctx) string {
	address, _ := netip.AddrFromSlice(c.Context().RemoteIP())
	address = address.Unmap()

	var hops []string
	for _, header := range c.Request().Header.PeekAll(fiber.HeaderXForwardedFor) {
		hops = append(hops, strings.Split(string(header), ",")...)
	}
	for _, hop := range slices.Backward(hops) {
		hopAddress, err := netip.ParseAddr(strings.TrimSpace(hop))
		if err != nil || !s.isTrustedProxy(address) {
			break
		}
		address = hopAddress.Unmap()
	}

	if address.Is6() {
		return netip.PrefixFrom(address, ipv6SubscriberPrefixLength).Masked().String()
	}
	return address.String()
}

func (s *Server) isTrustedProxy(address netip.Addr) bool {
	return slices.ContainsFunc(s.TrustedProxies, func(proxy netip.Prefix) bool { return proxy.Contains(address) })
}
