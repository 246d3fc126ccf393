package database

import (
	"slices"
	"strconv"

	"gorm.io/gorm/clause"
)

// writeLiteralLimit replaces GORM's bound LIMIT, with which PostgreSQL would plan every execution anew.
func writeLiteralLimit(limitClause clause.Clause, builder clause.Builder) {
	limit := limitClause.Expression.(clause.Limit)
	if limit.Limit == nil || limit.Offset > 0 {
		limitClause.Build(builder)
		return
	}
	_, _ = builder.WriteString("LIMIT " + strconv.Itoa(*limit.Limit))
}

// writeParenthesizedWhere parenthesizes every SQL condition. GORM does so only if an OR has a space on both sides,
// so one after a line break would bypass the other conditions, including the visibility rules.
func writeParenthesizedWhere(whereClause clause.Clause, builder clause.Builder) {
	conditions := slices.Clone(whereClause.Expression.(clause.Where).Exprs)
	for index, condition := range conditions {
		switch condition.(type) {
		case clause.Expr, clause.NamedExpr:
			conditions[index] = parenthesized{condition}
		}
	}
	whereClause.Expression = clause.Where{Exprs: conditions}
	whereClause.Build(builder)
}

type parenthesized struct{ condition clause.Expression }

func (p parenthesized) Build(builder clause.Builder) {
	_ = builder.WriteByte('(')
	p.condition.Build(builder)
	_ = builder.WriteByte(')')
}
