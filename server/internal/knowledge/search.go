package knowledge

import (
	"context"
	"regexp"
	"strings"

	"github.com/google/uuid"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
	"sepal/server/internal/pagination"
	"sepal/server/internal/text"
	"sepal/server/internal/visibility"
)

const (
	maxResultCount = 30
	maxTermCount   = 8
	// highlightDelimiter is a private-use character that stands on both sides of a match in a snippet.
	highlightDelimiter = "\uE000"
	headlineOptions    = "MinWords=14, MaxWords=26, StartSel=" + highlightDelimiter + ", StopSel=" + highlightDelimiter
)

// A term is a number or a word, so "25g" is two terms and none holds an operator of tsquery.
var termPattern = regexp.MustCompile(`\d+(\.\d+)?|\pL[\pL\pM\d]*`)

// tsquerySQL builds a tsquery that needs every term: as a prefix, by its stem or, if no published word
// starts with it, as one of the two most similar words. Stop words count only when there is no other term.
const tsquerySQL = `
	WITH terms AS (
		SELECT fold_text(term) AS term, (ts_lexize('english_stem', fold_text(term)))[1] AS stem
		FROM unnest(CAST(? AS text[])) AS term
	)
	SELECT string_agg('(' || concat_ws(' | ', quote_literal(term) || ':*', quote_literal(stem), (
		SELECT string_agg(quote_literal(word), ' | ') FROM (
			SELECT word FROM search_words
			WHERE length(term) > 3 AND word % term AND abs(length(word) - length(term)) < 2 AND NOT EXISTS (
				SELECT FROM search_words known WHERE known.word >= term AND known.word < term || chr(1114111))
			ORDER BY word <-> term, word LIMIT 2
		) AS corrections
	)) || ')', ' & ')
	FROM terms WHERE stem IS NOT NULL OR NOT EXISTS (SELECT FROM terms WHERE stem IS NOT NULL)`

// searchSQL ranks an exact title first, then a matching title, and cuts snippets only for the rows that it returns.
const searchSQL = `
	SELECT kind, id, title, section, image_key,
		ts_headline('folded_words', replace(plain_text, @delimiter, ''), CAST(@tsquery AS tsquery), @options) AS snippet
	FROM (
		SELECT *, 2 * CAST(fold_text(title) = fold_text(@phrase) AS integer)
			+ CAST(ts_match_vq(ts_filter(search_vector, '{a}'), CAST(@tsquery AS tsquery)) AS integer)
			+ ts_rank(search_vector, CAST(@tsquery AS tsquery)) AS rank
		FROM ((@works) UNION ALL (@terpenes) UNION ALL (@cannabinoids))
			AS documents (kind, id, title, section, image_key, plain_text, search_vector)
		ORDER BY rank DESC, title, id LIMIT @limit
	) AS matches
	ORDER BY rank DESC, title, id`

const (
	workDocumentColumns = `CASE WHEN section IN ('myth', 'video') THEN section ELSE kind END, works.id, title, section,
		cover->>'key', (content->>'summary') || ' ' || plain_text, search_vector`
	terpeneDocumentColumns     = "'terpene', id, name, NULL, picture->>'key', plain_text, search_vector"
	cannabinoidDocumentColumns = "'cannabinoid', id, name, NULL, NULL, full_name || '. ' || notes, search_vector"
	matchesTsquery             = "search_vector @@ CAST(? AS tsquery)"
)

// ResultPage holds search results.
type ResultPage = pagination.Page[openapi.KnowledgeResult]

// SearchContent returns the best matches for query among everything that the viewer can read.
func (s *Service) SearchContent(ctx context.Context, viewerID uuid.UUID, query *string) (ResultPage, error) {
	phrase := text.CleanQuery(query)
	terms := termPattern.FindAllString(phrase, maxTermCount)
	if len(terms) == 0 {
		return pagination.NewPage(nil, s.presentResult), nil
	}
	db := s.db.WithContext(ctx)
	tsquery, err := database.FindRow[string](db.Raw(tsquerySQL, model.Array[string](terms)))
	if err != nil {
		return ResultPage{}, err
	}
	return listAll(db.Raw(searchSQL, map[string]any{
		"works":        visibility.QueryWorks(db, viewerID).Select(workDocumentColumns).Where(matchesTsquery, tsquery),
		"terpenes":     db.Table("terpenes").Select(terpeneDocumentColumns).Where(matchesTsquery, tsquery),
		"cannabinoids": db.Table("cannabinoids").Select(cannabinoidDocumentColumns).Where(matchesTsquery, tsquery),
		"tsquery":      tsquery,
		"phrase":       phrase,
		"delimiter":    highlightDelimiter,
		"options":      headlineOptions,
		"limit":        maxResultCount,
	}), s.presentResult)
}

type resultRow struct {
	Kind     openapi.KnowledgeKind
	ID       uuid.UUID
	Title    string
	Section  *openapi.ArticleSection
	ImageKey *string
	Snippet  string
}

func (s *Service) presentResult(row resultRow) openapi.KnowledgeResult {
	segments := []openapi.SnippetSegment{}
	for index, segmentText := range strings.Split(row.Snippet, highlightDelimiter) {
		if segmentText != "" {
			segments = append(segments, openapi.SnippetSegment{Text: segmentText, Highlighted: index%2 == 1})
		}
	}
	return openapi.KnowledgeResult{
		Kind: row.Kind, ID: row.ID, Title: row.Title, Section: row.Section, Snippet: segments,
		ImageURL: s.signer.SignThumbnailURL(row.ImageKey),
	}
}
