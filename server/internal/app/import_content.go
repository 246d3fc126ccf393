package app

import (
	"context"

	"sepal/server/content"
)

// ImportContent loads the starter content that this database has never had.
func (s Services) ImportContent(ctx context.Context) error {
	library, err := content.LoadLibrary()
	if err != nil {
		return err
	}
	if err := s.Editorial.ImportLibrary(ctx, library, s.Media); err != nil {
		return err
	}
	return s.Quiz.ImportQuestions(ctx, library.Questions)
}
