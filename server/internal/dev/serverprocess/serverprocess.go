// Package serverprocess runs the real server binary for tests and benchmarks.
package serverprocess

import (
	"bufio"
	"bytes"
	"fmt"
	"io"
	"os"
	"os/exec"
	"path/filepath"

	"github.com/go-json-experiment/json"
)

// Process is a running server.
type Process struct {
	URL string

	command *exec.Cmd
	log     bytes.Buffer
	exited  chan struct{}
	exitErr error
}

// Build compiles the server into outputDirectory and returns the path of the binary. The working
// directory must be inside the Go module.
func Build(outputDirectory string) (string, error) {
	binaryPath := filepath.Join(outputDirectory, "doseday-server")
	output, err := exec.Command("go", "build", "-buildvcs=false", "-o", binaryPath, "doseday/server/cmd/doseday-server").CombinedOutput()
	if err != nil {
		return "", fmt.Errorf("build server: %w\n%s", err, output)
	}
	return binaryPath, nil
}

// Start runs binaryPath on a free loopback port and returns once it listens. Each of settings has
// the form NAME=VALUE.
func Start(binaryPath, databaseURL string, settings ...string) (*Process, error) {
	process := &Process{command: exec.Command(binaryPath), exited: make(chan struct{})}
	process.command.Env = append(os.Environ(), "DATABASE_URL="+databaseURL, "LISTEN_ADDR=127.0.0.1:0", "LOG_LEVEL=info")
	process.command.Env = append(process.command.Env, settings...)
	output, err := process.command.StdoutPipe()
	if err != nil {
		return nil, err
	}
	process.command.Stderr = process.command.Stdout
	if err := process.command.Start(); err != nil {
		return nil, err
	}

	listeningURL := make(chan string, 1)
	go func() {
		defer close(process.exited)
		for lines := bufio.NewScanner(io.TeeReader(output, &process.log)); lines.Scan(); {
			var entry struct {
				Message string `json:"msg"`
				URL     string `json:"url"`
			}
			if json.Unmarshal(lines.Bytes(), &entry) == nil && entry.Message == "listening" {
				listeningURL <- entry.URL
			}
		}
		process.exitErr = process.command.Wait()
	}()
	select {
	case process.URL = <-listeningURL:
		return process, nil
	case <-process.exited:
		return nil, fmt.Errorf("server exited at start (%v): %s", process.exitErr, process.log.String())
	}
}

// Stop sends signal unless the process has exited, and returns its complete output and exit error.
func (p *Process) Stop(signal os.Signal) (log string, exitErr error) {
	_ = p.command.Process.Signal(signal) // Fails only if the process has exited.
	<-p.exited
	return p.log.String(), p.exitErr
}
