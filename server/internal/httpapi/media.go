package httpapi

import (
	"context"
	"errors"
	"io"
	"mime/multipart"

	"sepal/server/internal/apperror"
	"sepal/server/internal/media"
	"sepal/server/internal/openapi"
)

// MediaHandlers serves uploads and signed downloads.
type MediaHandlers struct {
	Media *media.Service
}

func (h MediaHandlers) UploadMedia(
	ctx context.Context,
	request openapi.UploadMediaRequestObject,
) (openapi.UploadMediaResponseObject, error) {
	part, err := findFilePart(request.Body)
	if err != nil {
		return nil, err
	}
	uploaded, err := h.Media.Upload(ctx, new(getViewerID(ctx)), part)
	return openapi.UploadMedia201JSONResponse(uploaded), err
}

func (h MediaHandlers) GetMediaFile(
	ctx context.Context,
	request openapi.GetMediaFileRequestObject,
) (openapi.GetMediaFileResponseObject, error) {
	file, err := h.Media.OpenFile(ctx, request.Key, media.FullSize, request.Params)
	return newMediaResponse(ctx, file), err
}

func (h MediaHandlers) HeadMediaFile(
	ctx context.Context,
	request openapi.HeadMediaFileRequestObject,
) (openapi.HeadMediaFileResponseObject, error) {
	file, err := h.Media.OpenFile(ctx, request.Key, media.FullSize, openapi.GetMediaFileParams(request.Params))
	return newMediaResponse(ctx, file), err
}

func (h MediaHandlers) GetMediaThumbnail(
	ctx context.Context,
	request openapi.GetMediaThumbnailRequestObject,
) (openapi.GetMediaThumbnailResponseObject, error) {
	file, err := h.Media.OpenFile(ctx, request.Key, media.Thumbnail, openapi.GetMediaFileParams(request.Params))
	return newMediaResponse(ctx, file), err
}

func (h MediaHandlers) HeadMediaThumbnail(
	ctx context.Context,
	request openapi.HeadMediaThumbnailRequestObject,
) (openapi.HeadMediaThumbnailResponseObject, error) {
	file, err := h.Media.OpenFile(ctx, request.Key, media.Thumbnail, openapi.GetMediaFileParams(request.Params))
	return newMediaResponse(ctx, file), err
}

// findFilePart returns the upload as a stream. Closing the part would read a refused file to its end.
func findFilePart(form *multipart.Reader) (io.Reader, error) {
	for {
		part, err := form.NextPart()
		switch {
		case errors.Is(err, io.EOF):
			return nil, apperror.NewInvalidField(media.FileField, "Choose a photo or video.")
		case err != nil:
			return nil, errors.Join(apperror.ErrMalformed, err)
		case part.FormName() == media.FileField:
			return part, nil
		}
	}
}
