package localenv_test

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/localenv"
)

func buildAddresses(ips ...string) []net.Addr {
	var addresses []net.Addr
	for _, ip := range ips {
		addresses = append(addresses, &net.IPNet{IP: net.ParseIP(ip)})
	}
	return addresses
}

func TestLANHostIsFirstPrivateIPv4Address(t *testing.T) {
	addresses := buildAddresses("127.0.0.1", "fd00::1", "192.168.1.20", "172.17.0.1")

	assert.Equal(t, "192.168.1.20", localenv.SelectLANHost(addresses))
}

func TestLANHostWithoutNetworkIsLocalhost(t *testing.T) {
	assert.Equal(t, "localhost", localenv.SelectLANHost(buildAddresses("127.0.0.1", "::1")))
}
