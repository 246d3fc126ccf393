package knowledge

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"sepal/server/internal/apperror"
	"sepal/server/internal/database"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/visibility"
)

const isTextSection = "work_revisions.section NOT IN ('myth', 'video')"

// ArticlePage is a page of articles without their bodies.
type ArticlePage = pagination.Page[openapi.ArticleSummary]

// ListArticles returns a section newest first, or the whole video series in order.
// A nil section stands for all but myth checks and videos.
func (s *Service) ListArticles(
	ctx context.Context,
	viewerID uuid.UUID,
	section *openapi.ArticleSection,
	cursor *string,
) (ArticlePage, error) {
	db := s.db.WithContext(ctx)
	articles := omitBodies(queryArticleRows(db, viewerID))
	switch {
	case section == nil:
		articles = articles.Where(isTextSection)
	case *section == openapi.ArticleSectionVideo:
		return listAll(queryEpisodeRows(db, viewerID, 0), s.presentArticleSummary)
	default:
		articles = articles.Where("work_revisions.section = ?", *section)
	}
	return pagination.List(articles, publicationKeyset, cursor, s.presentArticleSummary)
}

// GetArticle returns a visible article. An episode names the next one that the viewer can see.
func (s *Service) GetArticle(ctx context.Context, viewerID, articleID uuid.UUID) (openapi.Article, error) {
	db := s.db.WithContext(ctx)
	row, err := database.FindRow[publishedRow](queryArticleRows(db, viewerID).Where("works.id = ?", articleID))
	if err != nil {
		return openapi.Article{}, err
	}
	article := s.presentArticle(row)
	if article.Episode == nil {
		return article, nil
	}
	next, err := database.FindRow[publishedRow](queryEpisodeRows(db, viewerID, article.Episode.Number))
	if err != nil {
		return article, apperror.IgnoreNotFound(err)
	}
	article.NextEpisode = new(s.presentArticleSummary(next))
	return article, nil
}

func queryArticleRows(db *gorm.DB, viewerID uuid.UUID) *gorm.DB {
	return selectPublishedRows(visibility.QueryArticles(db, viewerID), viewerID)
}

func queryEpisodeRows(db *gorm.DB, viewerID uuid.UUID, afterNumber int) *gorm.DB {
	return queryArticleRows(db, viewerID).
		Where("work_revisions.episode_number > ?", afterNumber).
		Order("work_revisions.episode_number")
}

// presentArticleSummary relies on package editorial, which publishes only complete content.
func (s *Service) presentArticleSummary(row publishedRow) openapi.ArticleSummary {
	content := row.Content
	summary := openapi.ArticleSummary{
		ID: row.ID, Section: *content.Section, Title: content.Title, Summary: content.Summary,
		Cover: s.signer.PresentOptionalItem(row.Cover), ReadingMinutes: row.ReadingMinutes, Status: row.ModerationStatus,
		Bookmarked: row.BookmarkedAt != nil, PublishedAt: *row.PublishedAt, UpdatedAt: row.ChangedAt,
	}
	summary.Byline, summary.Author = row.PresentByline(s.signer)
	if content.Verdict != nil {
		summary.Myth = &openapi.MythCheck{Claim: content.Title, Verdict: *content.Verdict, Reason: content.Summary}
	}
	if content.EpisodeNumber != nil {
		summary.Episode = &openapi.Episode{Number: *content.EpisodeNumber, Video: s.signer.PresentItem(*row.Video)}
	}
	return summary
}

func (s *Service) presentArticle(row publishedRow) openapi.Article {
	summary := s.presentArticleSummary(row)
	return openapi.Article{
		ID: summary.ID, Section: summary.Section, Title: summary.Title, Summary: summary.Summary, Cover: summary.Cover,
		Byline: summary.Byline, Author: summary.Author, ReadingMinutes: summary.ReadingMinutes, Status: summary.Status,
		Bookmarked: summary.Bookmarked, PublishedAt: summary.PublishedAt, UpdatedAt: summary.UpdatedAt,
		Myth: summary.Myth, Episode: summary.Episode, Body: row.Content.Body, Sources: CopyItems(row.Content.Sources),
	}
}
