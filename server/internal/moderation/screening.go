package moderation

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/cases"
	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"sepal/server/internal/database"
	"sepal/server/internal/model"
	"sepal/server/internal/openapi"
)

// ScreenText sends target to the queue if value holds a listed term. The target stays visible.
// Call it in the transaction that has stored target. Without a match it costs one indexed statement.
func (s *Service) ScreenText(tx *gorm.DB, target openapi.ReportTarget, value string) error {
	folded := foldWords(value)
	terms, err := database.FindRows[string](tx.Table("moderation_terms").Select("term").
		Where("split_part(folded_term, ' ', 1) = ANY(?)", model.Array[string](strings.Fields(folded))).
		Where("strpos(?, ' ' || folded_term || ' ') > 0", " "+folded+" "))
	if err != nil || len(terms) == 0 {
		return err
	}
	content, err := loadSnapshot(tx, target)
	if err != nil {
		return err
	}
	openCase, err := s.lockOrOpenCase(tx, target, content.AuthorID)
	if err != nil {
		return err
	}
	terms = append(terms, openCase.MatchedTerms...)
	slices.Sort(terms)
	openCase.MatchedTerms = slices.Compact(terms)
	if err := saveCase(tx, openCase); err != nil {
		return err
	}
	return s.storeCopy(tx, openCase.ID, content)
}

// foldWords returns the words of value, separated by single spaces, without case, accents and invisible characters.
func foldWords(value string) string {
	folded := strings.Map(func(character rune) rune {
		switch {
		case unicode.In(character, unicode.Mark, unicode.Cf):
			return -1
		case unicode.IsLetter(character) || unicode.IsDigit(character):
			return character
		}
		return ' '
	}, cases.Fold().String(norm.NFKD.String(value)))
	return strings.Join(strings.Fields(folded), " ")
}
