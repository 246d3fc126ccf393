// Package encryption protects stored values with keys derived from one configured secret.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"crypto/hkdf"
	"crypto/sha256"
	"errors"
	"fmt"
)

// formatVersion is the first byte of a ciphertext. In version 1, the nonce, data and tag of AES-256-GCM follow.
const formatVersion byte = 1

const keyByteCount = 32

// DeriveKey returns a 256-bit key that is independent of the key of any other purpose.
func DeriveKey(secret, purpose string) ([]byte, error) {
	if secret == "" {
		return nil, fmt.Errorf("derive key for purpose %q: secret is empty", purpose)
	}
	return hkdf.Key(sha256.New, []byte(secret), nil, purpose, keyByteCount)
}

// Cipher encrypts and authenticates the values of one purpose.
type Cipher struct {
	aead cipher.AEAD
}

// NewCipher returns the cipher for purpose; changing either argument makes its ciphertexts unreadable.
func NewCipher(secret, purpose string) (*Cipher, error) {
	key, err := DeriveKey(secret, purpose)
	if err != nil {
		return nil, err
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher for purpose %q: %w", purpose, err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM for purpose %q: %w", purpose, err)
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt returns a ciphertext that is bound to associatedData, typically the id of the row that stores it.
func (c *Cipher) Encrypt(plaintext, associatedData []byte) []byte {
	return c.aead.Seal([]byte{formatVersion}, nil, plaintext, associatedData)
}

// Decrypt reverses Encrypt, and fails if ciphertext or associatedData has changed.
func (c *Cipher) Decrypt(ciphertext, associatedData []byte) ([]byte, error) {
	if len(ciphertext) == 0 {
		return nil, errors.New("decrypt: ciphertext is empty")
	}
	if ciphertext[0] != formatVersion {
		return nil, fmt.Errorf("decrypt: format version is %d, expected %d", ciphertext[0], formatVersion)
	}
	plaintext, err := c.aead.Open(nil, nil, ciphertext[1:], associatedData)
	if err != nil {
		return nil, fmt.Errorf("decrypt: %w", err)
	}
	return plaintext, nil
}
