package httpapi

import (
	"context"

	"sepal/server/internal/moderation"
	"sepal/server/internal/openapi"
)

// ModerationHandlers serves reports, notices and appeals, and staff's cases, terms and members.
type ModerationHandlers struct {
	Moderation *moderation.Service
}

func (h ModerationHandlers) CreateReport(
	ctx context.Context,
	request openapi.CreateReportRequestObject,
) (openapi.CreateReportResponseObject, error) {
	return openapi.CreateReport204Response{}, h.Moderation.CreateReport(ctx, getViewerID(ctx), *request.Body)
}

func (h ModerationHandlers) ListModerationNotices(
	ctx context.Context,
	request openapi.ListModerationNoticesRequestObject,
) (openapi.ListModerationNoticesResponseObject, error) {
	page, err := h.Moderation.ListNotices(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListModerationNotices200JSONResponse(page), err
}

func (h ModerationHandlers) GetModerationNotice(
	ctx context.Context,
	request openapi.GetModerationNoticeRequestObject,
) (openapi.GetModerationNoticeResponseObject, error) {
	notice, err := h.Moderation.GetNotice(ctx, getViewerID(ctx), request.ID)
	return openapi.GetModerationNotice200JSONResponse(notice), err
}

func (h ModerationHandlers) AppealModerationNotice(
	ctx context.Context,
	request openapi.AppealModerationNoticeRequestObject,
) (openapi.AppealModerationNoticeResponseObject, error) {
	notice, err := h.Moderation.AppealNotice(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.AppealModerationNotice200JSONResponse(notice), err
}

func (h ModerationHandlers) GetSuspension(
	ctx context.Context,
	_ openapi.GetSuspensionRequestObject,
) (openapi.GetSuspensionResponseObject, error) {
	notice, err := h.Moderation.GetSuspension(ctx, getViewerID(ctx))
	return openapi.GetSuspension200JSONResponse(notice), err
}

func (h ModerationHandlers) GetStaffOverview(
	ctx context.Context,
	_ openapi.GetStaffOverviewRequestObject,
) (openapi.GetStaffOverviewResponseObject, error) {
	overview, err := h.Moderation.GetOverview(ctx, getViewerID(ctx))
	return openapi.GetStaffOverview200JSONResponse(overview), err
}

func (h ModerationHandlers) ListCases(
	ctx context.Context,
	request openapi.ListCasesRequestObject,
) (openapi.ListCasesResponseObject, error) {
	page, err := h.Moderation.ListCases(ctx, getViewerID(ctx), request.Params)
	return openapi.ListCases200JSONResponse(page), err
}

func (h ModerationHandlers) GetCase(
	ctx context.Context,
	request openapi.GetCaseRequestObject,
) (openapi.GetCaseResponseObject, error) {
	detail, err := h.Moderation.GetCase(ctx, getViewerID(ctx), request.ID)
	return openapi.GetCase200JSONResponse(detail), err
}

func (h ModerationHandlers) DecideCase(
	ctx context.Context,
	request openapi.DecideCaseRequestObject,
) (openapi.DecideCaseResponseObject, error) {
	detail, err := h.Moderation.DecideCase(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.DecideCase200JSONResponse(detail), err
}

func (h ModerationHandlers) ListAppeals(
	ctx context.Context,
	request openapi.ListAppealsRequestObject,
) (openapi.ListAppealsResponseObject, error) {
	page, err := h.Moderation.ListAppeals(ctx, getViewerID(ctx), request.Params)
	return openapi.ListAppeals200JSONResponse(page), err
}

func (h ModerationHandlers) DecideAppeal(
	ctx context.Context,
	request openapi.DecideAppealRequestObject,
) (openapi.DecideAppealResponseObject, error) {
	appeal, err := h.Moderation.DecideAppeal(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.DecideAppeal200JSONResponse(appeal), err
}

func (h ModerationHandlers) ListTerms(
	ctx context.Context,
	request openapi.ListTermsRequestObject,
) (openapi.ListTermsResponseObject, error) {
	page, err := h.Moderation.ListTerms(ctx, request.Params.Query, request.Params.Cursor)
	return openapi.ListTerms200JSONResponse(page), err
}

func (h ModerationHandlers) CreateTerm(
	ctx context.Context,
	request openapi.CreateTermRequestObject,
) (openapi.CreateTermResponseObject, error) {
	term, err := h.Moderation.CreateTerm(ctx, getViewerID(ctx), *request.Body)
	return openapi.CreateTerm200JSONResponse(term), err
}

func (h ModerationHandlers) DeleteTerm(
	ctx context.Context,
	request openapi.DeleteTermRequestObject,
) (openapi.DeleteTermResponseObject, error) {
	return openapi.DeleteTerm204Response{}, h.Moderation.DeleteTerm(
		ctx,
		getViewerID(ctx),
		request.ID,
		request.Body.Reason,
	)
}

func (h ModerationHandlers) ListStaffMembers(
	ctx context.Context,
	request openapi.ListStaffMembersRequestObject,
) (openapi.ListStaffMembersResponseObject, error) {
	page, err := h.Moderation.ListMembers(ctx, request.Params)
	return openapi.ListStaffMembers200JSONResponse(page), err
}

func (h ModerationHandlers) GetStaffMember(
	ctx context.Context,
	request openapi.GetStaffMemberRequestObject,
) (openapi.GetStaffMemberResponseObject, error) {
	member, err := h.Moderation.GetMember(ctx, getViewerID(ctx), request.ID)
	return openapi.GetStaffMember200JSONResponse(member), err
}

func (h ModerationHandlers) ApplyMemberAction(
	ctx context.Context,
	request openapi.ApplyMemberActionRequestObject,
) (openapi.ApplyMemberActionResponseObject, error) {
	member, err := h.Moderation.ApplyMemberAction(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.ApplyMemberAction200JSONResponse(member), err
}

func (h ModerationHandlers) SetMemberRole(
	ctx context.Context,
	request openapi.SetMemberRoleRequestObject,
) (openapi.SetMemberRoleResponseObject, error) {
	member, err := h.Moderation.SetRole(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.SetMemberRole200JSONResponse(member), err
}

func (h ModerationHandlers) CorrectBirthDate(
	ctx context.Context,
	request openapi.CorrectBirthDateRequestObject,
) (openapi.CorrectBirthDateResponseObject, error) {
	member, err := h.Moderation.CorrectBirthDate(ctx, getViewerID(ctx), request.ID, *request.Body)
	return openapi.CorrectBirthDate200JSONResponse(member), err
}
