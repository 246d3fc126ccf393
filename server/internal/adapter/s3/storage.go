// Package s3 stores media files in a private bucket of an S3-compatible service.
package s3

import (
	"context"
	"errors"
	"fmt"
	"io"
	"io/fs"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	awss3 "github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
)

// Options identifies a bucket and its credentials.
type Options struct {
	// Endpoint is the URL of an S3-compatible service, or empty for Amazon S3.
	Endpoint        string
	Region          string
	Bucket          string
	AccessKeyID     string
	SecretAccessKey string
}

// Storage keeps one S3 object per object name.
type Storage struct {
	client *awss3.Client
	bucket string
}

// NewStorage returns a Storage for an existing bucket.
func NewStorage(options Options) *Storage {
	clientOptions := awss3.Options{
		Region:      options.Region,
		Credentials: credentials.NewStaticCredentialsProvider(options.AccessKeyID, options.SecretAccessKey, ""),
		// Some compatible services answer a ranged read with the checksum of the whole object.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	}
	if options.Endpoint != "" {
		clientOptions.BaseEndpoint = &options.Endpoint
		clientOptions.UsePathStyle = true
	}
	return &Storage{client: awss3.New(clientOptions), bucket: options.Bucket}
}

// Put stores content under name in one request, so that a failure leaves no partial object.
func (s *Storage) Put(ctx context.Context, name string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &awss3.PutObjectInput{Bucket: &s.bucket, Key: &name, Body: content})
	if err != nil {
		return fmt.Errorf("put object %q: %w", name, err)
	}
	return nil
}

// Open returns the object's content, or an error that wraps fs.ErrNotExist.
func (s *Storage) Open(ctx context.Context, name string) (io.ReadSeekCloser, error) {
	head, err := s.client.HeadObject(ctx, &awss3.HeadObjectInput{Bucket: &s.bucket, Key: &name})
	if _, isMissing := errors.AsType[*types.NotFound](err); isMissing {
		err = fs.ErrNotExist
	}
	if err != nil {
		return nil, fmt.Errorf("open object %q: %w", name, err)
	}
	return &objectReader{
		size:      aws.ToInt64(head.ContentLength),
		openRange: func(offset int64) (io.ReadCloser, error) { return s.openRange(ctx, name, offset) },
	}, nil
}

// Delete removes the object, and succeeds if it is already absent.
func (s *Storage) Delete(ctx context.Context, name string) error {
	_, err := s.client.DeleteObject(ctx, &awss3.DeleteObjectInput{Bucket: &s.bucket, Key: &name})
	if err != nil {
		return fmt.Errorf("delete object %q: %w", name, err)
	}
	return nil
}

func (s *Storage) openRange(ctx context.Context, name string, offset int64) (io.ReadCloser, error) {
	byteRange := fmt.Sprintf("bytes=%d-", offset)
	object, err := s.client.GetObject(ctx, &awss3.GetObjectInput{Bucket: &s.bucket, Key: &name, Range: &byteRange})
	if err != nil {
		return nil, fmt.Errorf("get object %q from offset %d: %w", name, offset, err)
	}
	return object.Body, nil
}
