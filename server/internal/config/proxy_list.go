package config

import (
	"fmt"
	"net/netip"
	"strings"
)

// ProxyList is the value of TRUSTED_PROXIES.
type ProxyList []netip.Prefix

// UnmarshalText parses comma-separated IP addresses and CIDR ranges.
func (l *ProxyList) UnmarshalText(text []byte) error {
	for entry := range strings.SplitSeq(string(text), ",") {
		entry = strings.TrimSpace(entry)
		if address, err := netip.ParseAddr(entry); err == nil {
			*l = append(*l, netip.PrefixFrom(address, address.BitLen()))
			continue
		}
		prefix, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("must list IP addresses or CIDR ranges, got %q", entry)
		}
		*l = append(*l, prefix)
	}
	return nil
}
