package expo_test

import (
	"encoding/json"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"

	"sepal/server/dev/apptest"
	"sepal/server/internal/adapter/expo"
)

const accessToken = "test-access-token"

// mockService answers like Expo's push service. It uses a message's token as its ticket id.
type mockService struct {
	pusher *expo.Pusher
	// status is the HTTP status of every response.
	status int
	// ticketErrors and receiptErrors hold error codes by push token.
	ticketErrors, receiptErrors map[string]string
	batches                     [][]apptest.JSON
}

func startMockService(t *testing.T) *mockService {
	t.Helper()
	mock := &mockService{status: http.StatusOK, ticketErrors: map[string]string{}, receiptErrors: map[string]string{}}
	routes := http.NewServeMux()
	routes.Handle("POST /send", createHandler(t, mock, mock.issueTickets))
	routes.Handle("POST /getReceipts", createHandler(t, mock, mock.issueReceipts))
	server := httptest.NewServer(routes)
	t.Cleanup(server.Close)
	mock.pusher = expo.NewPusher(expo.Config{URL: server.URL, AccessToken: accessToken}, server.Client())
	return mock
}

func createHandler[Body any](t *testing.T, mock *mockService, buildData func(Body) any) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		var body Body
		assert.Equal(t, "Bearer "+accessToken, request.Header.Get("Authorization"))
		assert.NoError(t, json.NewDecoder(request.Body).Decode(&body))
		writer.WriteHeader(mock.status)
		assert.NoError(t, json.NewEncoder(writer).Encode(apptest.JSON{"data": buildData(body)}))
	}
}

func (m *mockService) issueTickets(messages []apptest.JSON) any {
	m.batches = append(m.batches, messages)
	var tickets []apptest.JSON
	for _, message := range messages {
		token, _ := message["to"].(string)
		tickets = append(tickets, buildResult(m.ticketErrors[token], apptest.JSON{"status": "ok", "id": token}))
	}
	return tickets
}

func (m *mockService) issueReceipts(body map[string][]string) any {
	receipts := apptest.JSON{}
	for _, ticketID := range body["ids"] {
		receipts[ticketID] = buildResult(m.receiptErrors[ticketID], apptest.JSON{"status": "ok"})
	}
	return receipts
}

func buildResult(errorCode string, success apptest.JSON) apptest.JSON {
	if errorCode == "" {
		return success
	}
	return apptest.JSON{"status": "error", "message": "delivery failed", "details": apptest.JSON{"error": errorCode}}
}
