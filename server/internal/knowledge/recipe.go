package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

// ListRecipes returns the visible recipes, newest first.
func (s *Service) ListRecipes(
	ctx context.Context,
	viewerID uuid.UUID,
	cursor *string,
) (pagination.Page[openapi.Recipe], error) {
	return pagination.List(s.queryRecipeRows(ctx, viewerID), publicationKeyset, cursor, s.presentRecipe)
}

// GetRecipe returns a visible recipe.
func (s *Service) GetRecipe(ctx context.Context, viewerID, recipeID uuid.UUID) (openapi.Recipe, error) {
	row, err := database.FindRow[publishedRow](s.queryRecipeRows(ctx, viewerID).Where("works.id = ?", recipeID))
	if err != nil {
		return openapi.Recipe{}, err
	}
	return s.presentRecipe(row), nil
}

func (s *Service) queryRecipeRows(ctx context.Context, viewerID uuid.UUID) *gorm.DB {
	return selectPublishedRows(visibility.QueryRecipes(s.db.WithContext(ctx), viewerID), viewerID)
}

func (s *Service) presentRecipe(row publishedRow) openapi.Recipe {
	content := row.Content
	recipe := openapi.Recipe{
		ID: row.ID, Title: content.Title, Summary: content.Summary, Cover: s.signer.PresentOptionalItem(row.Cover),
		TotalMinutes: *content.TotalMinutes, Servings: *content.Servings, Ingredients: *content.Ingredients,
		Steps: *content.Steps, Body: content.Body, Sources: CopyItems(content.Sources), Status: row.ModerationStatus,
		Bookmarked: row.BookmarkedAt != nil, PublishedAt: *row.PublishedAt, UpdatedAt: row.ChangedAt,
	}
	recipe.Byline, recipe.Author = row.PresentByline(s.signer)
	return recipe
}
