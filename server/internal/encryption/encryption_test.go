package encryption_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sepal/server/internal/encryption"
)

var (
	plaintext = []byte("a private note")
	rowID     = []byte("row 1")
)

func createCipher(t *testing.T, purpose string) *encryption.Cipher {
	t.Helper()
	cipher, err := encryption.NewCipher("test secret", purpose)
	require.NoError(t, err)
	return cipher
}

func TestCipherWithSameSecretAndPurposeDecrypts(t *testing.T) {
	ciphertext := createCipher(t, "journal").Encrypt(plaintext, rowID)

	decrypted, err := createCipher(t, "journal").Decrypt(ciphertext, rowID)

	require.NoError(t, err)
	assert.Equal(t, plaintext, decrypted)
}

func TestEqualPlaintextsGiveDifferentCiphertexts(t *testing.T) {
	cipher := createCipher(t, "journal")

	first, second := cipher.Encrypt(plaintext, rowID), cipher.Encrypt(plaintext, rowID)

	assert.NotEqual(t, first, second)
}

func TestCipherOfAnotherPurposeCannotDecrypt(t *testing.T) {
	ciphertext := createCipher(t, "journal").Encrypt(plaintext, rowID)

	_, err := createCipher(t, "tokens").Decrypt(ciphertext, rowID)

	assert.Error(t, err)
}

func TestDecryptRejectsOtherAssociatedData(t *testing.T) {
	cipher := createCipher(t, "journal")

	_, err := cipher.Decrypt(cipher.Encrypt(plaintext, rowID), []byte("row 2"))

	assert.Error(t, err)
}

func TestDecryptRejectsEveryTruncation(t *testing.T) {
	cipher := createCipher(t, "journal")
	ciphertext := cipher.Encrypt(plaintext, rowID)

	for length := range ciphertext {
		_, err := cipher.Decrypt(ciphertext[:length], rowID)
		assert.Error(t, err, "length %d", length)
	}
}

func TestDecryptNamesUnknownFormatVersion(t *testing.T) {
	_, err := createCipher(t, "journal").Decrypt([]byte{2}, rowID)

	assert.ErrorContains(t, err, "format version is 2")
}

func TestNewCipherRejectsEmptySecret(t *testing.T) {
	_, err := encryption.NewCipher("", "journal")

	assert.ErrorContains(t, err, "secret is empty")
}
