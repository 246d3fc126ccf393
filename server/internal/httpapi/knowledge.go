package httpapi

import (
	"context"

	"sepal/server/internal/knowledge"
	"sepal/server/internal/openapi"
)

// KnowledgeHandlers serves published content, its search and bookmarks.
type KnowledgeHandlers struct {
	Knowledge *knowledge.Service
}

func (h KnowledgeHandlers) GetKnowledgeHub(
	ctx context.Context,
	_ openapi.GetKnowledgeHubRequestObject,
) (openapi.GetKnowledgeHubResponseObject, error) {
	hub, err := h.Knowledge.GetHub(ctx, getViewerID(ctx))
	return openapi.GetKnowledgeHub200JSONResponse(hub), err
}

func (h KnowledgeHandlers) SearchKnowledge(
	ctx context.Context,
	request openapi.SearchKnowledgeRequestObject,
) (openapi.SearchKnowledgeResponseObject, error) {
	page, err := h.Knowledge.SearchContent(ctx, getViewerID(ctx), request.Params.Query)
	return openapi.SearchKnowledge200JSONResponse(page), err
}

func (h KnowledgeHandlers) ListArticles(
	ctx context.Context,
	request openapi.ListArticlesRequestObject,
) (openapi.ListArticlesResponseObject, error) {
	page, err := h.Knowledge.ListArticles(ctx, getViewerID(ctx), request.Params.Section, request.Params.Cursor)
	return openapi.ListArticles200JSONResponse(page), err
}

func (h KnowledgeHandlers) GetArticle(
	ctx context.Context,
	request openapi.GetArticleRequestObject,
) (openapi.GetArticleResponseObject, error) {
	article, err := h.Knowledge.GetArticle(ctx, getViewerID(ctx), request.ID)
	return openapi.GetArticle200JSONResponse(article), err
}

func (h KnowledgeHandlers) ListRecipes(
	ctx context.Context,
	request openapi.ListRecipesRequestObject,
) (openapi.ListRecipesResponseObject, error) {
	page, err := h.Knowledge.ListRecipes(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListRecipes200JSONResponse(page), err
}

func (h KnowledgeHandlers) GetRecipe(
	ctx context.Context,
	request openapi.GetRecipeRequestObject,
) (openapi.GetRecipeResponseObject, error) {
	recipe, err := h.Knowledge.GetRecipe(ctx, getViewerID(ctx), request.ID)
	return openapi.GetRecipe200JSONResponse(recipe), err
}

func (h KnowledgeHandlers) ListTerpenes(
	ctx context.Context,
	_ openapi.ListTerpenesRequestObject,
) (openapi.ListTerpenesResponseObject, error) {
	page, err := h.Knowledge.ListTerpenes(ctx, getViewerID(ctx))
	return openapi.ListTerpenes200JSONResponse(page), err
}

func (h KnowledgeHandlers) ListCannabinoids(
	ctx context.Context,
	_ openapi.ListCannabinoidsRequestObject,
) (openapi.ListCannabinoidsResponseObject, error) {
	page, err := h.Knowledge.ListCannabinoids(ctx, getViewerID(ctx))
	return openapi.ListCannabinoids200JSONResponse(page), err
}

func (h KnowledgeHandlers) ListBookmarks(
	ctx context.Context,
	request openapi.ListBookmarksRequestObject,
) (openapi.ListBookmarksResponseObject, error) {
	page, err := h.Knowledge.ListBookmarks(ctx, getViewerID(ctx), request.Params.Cursor)
	return openapi.ListBookmarks200JSONResponse(page), err
}

func (h KnowledgeHandlers) AddBookmark(
	ctx context.Context,
	request openapi.AddBookmarkRequestObject,
) (openapi.AddBookmarkResponseObject, error) {
	return openapi.AddBookmark204Response{}, h.Knowledge.AddBookmark(ctx, getViewerID(ctx), request.Kind, request.ID)
}

func (h KnowledgeHandlers) RemoveBookmark(
	ctx context.Context,
	request openapi.RemoveBookmarkRequestObject,
) (openapi.RemoveBookmarkResponseObject, error) {
	return openapi.RemoveBookmark204Response{}, h.Knowledge.RemoveBookmark(ctx, getViewerID(ctx), request.ID)
}
