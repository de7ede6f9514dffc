#pragma once

#include <ReactCommon/CallInvoker.h>

#include <chrono>
#include <condition_variable>
#include <map>
#include <mutex>

/** The JavaScript thread's queue, with timers. */
class EventLoop : public facebook::react::CallInvoker {
 public:
  using Clock = std::chrono::steady_clock;
  using Task = facebook::react::CallFunc;

  void invokeAsync(Task&& task) noexcept override { invokeAfter(0, std::move(task)); }

  void invokeSync(Task&&) override { throw std::logic_error("Nothing may wait for JavaScript"); }

  void invokeAfter(int delayMs, Task task) {
    std::lock_guard lock(mutex_);
    tasks_.emplace(Clock::now() + std::chrono::milliseconds(delayMs), std::move(task));
    changed_.notify_one();
  }

  void stop() { invokeAfter(0, nullptr); }

  void run(facebook::jsi::Runtime& runtime) {
    while (Task task = takeTask()) {
      task(runtime);
    }

    std::lock_guard lock(mutex_);
    tasks_.clear();
  }

 private:
  Task takeTask() {
    std::unique_lock lock(mutex_);
    changed_.wait(lock, [this] { return !tasks_.empty(); });
    while (tasks_.begin()->first > Clock::now()) {
      changed_.wait_until(lock, tasks_.begin()->first);
    }
    return std::move(tasks_.extract(tasks_.begin()).mapped());
  }

  std::mutex mutex_;
  std::condition_variable changed_;
  std::multimap<Clock::time_point, Task> tasks_;
};
