package demo

import (
	"context"
	"fmt"
	"time"

	"sepal/server/internal/openapi"
)

const brandHandle = "clay_and_kiln"

// products are listed newest first. The first one is promoted.
var products = []struct {
	name        string
	category    openapi.ProductCategory
	image       string
	description string
}{
	{
		"Stone planter",
		openapi.ProductCategoryGarden,
		"succulent-on-table.jpg",
		"Thrown by hand and left unglazed, so roots can breathe. 18 cm across, with a drainage hole and a matching saucer.\n\nEach one comes out of the kiln a slightly different shade.",
	},
	{
		"Kitchen herb kit",
		openapi.ProductCategoryGarden,
		"kitchen-herbs.jpg",
		"Four small pots with seeds for basil, sage, thyme and rosemary. All they need is a bright windowsill.",
	},
	{
		"Field notebook",
		openapi.ProductCategoryStationery,
		"notebook-pen.jpg",
		"96 dotted pages of hemp paper in a linen cover. It lies flat and doesn’t mind a little soil.",
	},
	{
		"Aroma sampler",
		openapi.ProductCategoryKitchen,
		"spices-dried-flowers.jpg",
		"Twelve spices and dried flowers in tiny clay dishes, for training your nose from citrus to pepper.",
	},
}

func (s *seeder) seedProducts(ctx context.Context) error {
	created := make([]openapi.Product, len(products))
	for index, product := range products {
		s.setAge(time.Duration(index+2) * day)
		imageKey, err := s.uploadFile(ctx, brandHandle, product.image)
		if err != nil {
			return err
		}
		created[index], err = s.Products.CreateProduct(ctx, s.userIDs[brandHandle], openapi.ProductInput{
			ClientID:    product.image,
			Name:        product.name,
			Category:    product.category,
			Description: &product.description,
			ImageKey:    imageKey,
		})
		if err != nil {
			return fmt.Errorf("create product %q: %w", product.name, err)
		}
	}
	s.setAge(day)
	promotion := openapi.ProductPromotion{
		Promoted: true,
		Reason:   "Spring campaign. A garden accessory, with no reference to consumption.",
	}
	_, err := s.Products.SetPromotion(ctx, s.userIDs["sam_mod"], created[0].ID, promotion)
	return err
}
