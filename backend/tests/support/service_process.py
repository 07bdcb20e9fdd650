from tests.support.polling import wait_until

STARTUP_TIMEOUT_SECONDS = 90


class ServiceProcess:
    """A process that is ready when its `with` block starts, and is killed when the block ends.

    A subclass defines `spawn_process` and `is_ready`.
    """

    def __enter__(self):
        self.start_process()
        return self

    def __exit__(self, *_exception_info):
        self.kill_process()

    def start_process(self):
        self.process = self.spawn_process()
        try:
            wait_until(self.is_ready, STARTUP_TIMEOUT_SECONDS)
        except BaseException:
            self.kill_process()
            raise

    def kill_process(self):
        self.process.kill()
        self.process.wait()
