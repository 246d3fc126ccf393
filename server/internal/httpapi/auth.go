package httpapi

import (
	"context"

	"sepal/server/internal/auth"
	"sepal/server/internal/openapi"
)

// AuthHandlers serves sign-up, sign-in and changes of credentials.
type AuthHandlers struct {
	Auth *auth.Service
}

func (h AuthHandlers) SignUp(
	ctx context.Context,
	request openapi.SignUpRequestObject,
) (openapi.SignUpResponseObject, error) {
	started, err := h.Auth.SignUp(ctx, *request.Body)
	return openapi.SignUp201JSONResponse(started), err
}

func (h AuthHandlers) LogIn(
	ctx context.Context,
	request openapi.LogInRequestObject,
) (openapi.LogInResponseObject, error) {
	started, err := h.Auth.LogIn(ctx, *request.Body)
	return openapi.LogIn200JSONResponse(started), err
}

func (h AuthHandlers) CreateNonce(
	ctx context.Context,
	_ openapi.CreateNonceRequestObject,
) (openapi.CreateNonceResponseObject, error) {
	nonce, err := h.Auth.CreateNonce(ctx)
	return openapi.CreateNonce201JSONResponse{Nonce: nonce}, err
}

func (h AuthHandlers) LogInWithGoogle(
	ctx context.Context,
	request openapi.LogInWithGoogleRequestObject,
) (openapi.LogInWithGoogleResponseObject, error) {
	started, err := h.Auth.LogInWithGoogle(ctx, *request.Body)
	return openapi.LogInWithGoogle200JSONResponse(started), err
}

func (h AuthHandlers) LogInWithApple(
	ctx context.Context,
	request openapi.LogInWithAppleRequestObject,
) (openapi.LogInWithAppleResponseObject, error) {
	started, err := h.Auth.LogInWithApple(ctx, *request.Body)
	return openapi.LogInWithApple200JSONResponse(started), err
}

func (h AuthHandlers) LogOut(ctx context.Context, _ openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, h.Auth.LogOut(ctx, getPrincipal(ctx).SessionID)
}

func (h AuthHandlers) RequestPasswordReset(
	ctx context.Context,
	request openapi.RequestPasswordResetRequestObject,
) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, h.Auth.RequestPasswordReset(ctx, *request.Body)
}

func (h AuthHandlers) ConfirmPasswordReset(
	ctx context.Context,
	request openapi.ConfirmPasswordResetRequestObject,
) (openapi.ConfirmPasswordResetResponseObject, error) {
	started, err := h.Auth.ConfirmPasswordReset(ctx, *request.Body)
	return openapi.ConfirmPasswordReset200JSONResponse(started), err
}

func (h AuthHandlers) ChangePassword(
	ctx context.Context,
	request openapi.ChangePasswordRequestObject,
) (openapi.ChangePasswordResponseObject, error) {
	started, err := h.Auth.ChangePassword(ctx, getViewerID(ctx), *request.Body)
	return openapi.ChangePassword200JSONResponse(started), err
}

func (h AuthHandlers) ChangeEmail(
	ctx context.Context,
	request openapi.ChangeEmailRequestObject,
) (openapi.ChangeEmailResponseObject, error) {
	account, err := h.Auth.ChangeEmail(ctx, getViewerID(ctx), *request.Body)
	return openapi.ChangeEmail200JSONResponse(account), err
}

func (h AuthHandlers) RequestEmailVerification(
	ctx context.Context,
	_ openapi.RequestEmailVerificationRequestObject,
) (openapi.RequestEmailVerificationResponseObject, error) {
	return openapi.RequestEmailVerification204Response{}, h.Auth.RequestEmailVerification(ctx, getViewerID(ctx))
}

func (h AuthHandlers) ConfirmEmailVerification(
	ctx context.Context,
	request openapi.ConfirmEmailVerificationRequestObject,
) (openapi.ConfirmEmailVerificationResponseObject, error) {
	account, err := h.Auth.ConfirmEmailVerification(ctx, getViewerID(ctx), request.Body.Code)
	return openapi.ConfirmEmailVerification200JSONResponse(account), err
}
