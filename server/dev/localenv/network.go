package localenv

import "net"

// SelectLANHost returns the first private IPv4 address among interfaceAddresses, or "localhost" if there is none.
func SelectLANHost(interfaceAddresses []net.Addr) string {
	for _, address := range interfaceAddresses {
		if network, ok := address.(*net.IPNet); ok && network.IP.To4() != nil && network.IP.IsPrivate() {
			return network.IP.String()
		}
	}
	return "localhost"
}
