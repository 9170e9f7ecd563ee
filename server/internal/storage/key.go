package storage

import (
	"crypto/sha256"
	"encoding/hex"
	"errors"
)

const keyLength = 32

// ErrMalformedKey reports a store key that is not 64 hex digits.
var ErrMalformedKey = errors.New("the store key must be 64 hex digits")

// KeyHash is the SHA-256 of a store key, the only form in which the server retains one.
type KeyHash [sha256.Size]byte

// HashKey decodes hexKey and hashes its bytes.
func HashKey(hexKey string) (KeyHash, error) {
	key, err := hex.DecodeString(hexKey)
	if err != nil || len(key) != keyLength {
		return KeyHash{}, ErrMalformedKey
	}
	return sha256.Sum256(key), nil
}
