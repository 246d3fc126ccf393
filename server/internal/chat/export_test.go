package chat

// SetEmitter replaces the emitter, so that a test can record events without a socket.
func (s *Service) SetEmitter(emitter Emitter) { s.emitter = emitter }
