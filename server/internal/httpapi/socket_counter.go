package httpapi

import "sync"

// socketCounter counts the open sockets of each client address. Its zero value is ready to use.
type socketCounter struct {
	mutex           sync.Mutex
	countsByAddress map[string]int
}

func (c *socketCounter) getCount(address string) int {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	return c.countsByAddress[address]
}

func (c *socketCounter) addCount(address string, delta int) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.countsByAddress == nil {
		c.countsByAddress = map[string]int{}
	}
	c.countsByAddress[address] += delta
	if c.countsByAddress[address] == 0 {
		delete(c.countsByAddress, address)
	}
}
