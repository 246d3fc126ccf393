package visibility_test

import "testing"

var quizSurfaces = []surface{
	{"leaderboard", false, func(t *testing.T, f fixture) probe {
		f.owner.CreatePost(t)
		return f.probeRead(t, "/leaderboards/weekly", f.owner.Handle)
	}},
}
