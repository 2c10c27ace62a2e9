#include "editor/PluginEditor.h"

#include "editor/Labels.h"

namespace samam::plugin {
namespace {

constexpr int kPanelWidth = 928;
constexpr int kPanelHeight = 576;
constexpr int kPanelMargin = 20;
constexpr int kHeaderHeight = 68;
constexpr int kTitleWidth = 116;
constexpr int kCycleCardWidth = 508;
constexpr int kControlColumnWidth = 364;
constexpr int kFramesPerSecond = 60;

}  // namespace

PluginEditor::PluginEditor(PluginProcessor& pluginProcessor)
    : AudioProcessorEditor(pluginProcessor), processor_(pluginProcessor) {
  setLookAndFeel(&lookAndFeel_);
  setOpaque(true);

  content_.setSize(kPanelWidth, kPanelHeight);
  content_.setFocusContainerType(FocusContainerType::keyboardFocusContainer);
  content_.addChildComponent(tempoFallback_);
  content_.addChildComponent(status_);
  content_.addAndMakeVisible(cycleCard_);
  content_.addAndMakeVisible(controls_);
  addAndMakeVisible(content_);
  sendLookAndFeelChange();

  juce::Rectangle<int> bounds = content_.getLocalBounds().reduced(kPanelMargin).withTop(0);
  juce::Rectangle<int> header = bounds.removeFromTop(kHeaderHeight);
  titleBounds_ = header.removeFromLeft(kTitleWidth);
  header.reduce(0, (kHeaderHeight - kBadgeHeight) / 2);
  status_.setBounds(header.removeFromRight(kControlColumnWidth));
  tempoFallback_.setBounds(header);
  cycleCard_.setBounds(bounds.removeFromLeft(kCycleCardWidth));
  controls_.setBounds(bounds.removeFromRight(kControlColumnWidth));

  setSize(kPanelWidth, kPanelHeight);
  setResizable(true, true);
  setResizeLimits(kPanelWidth * 3 / 4, kPanelHeight * 3 / 4, kPanelWidth * 2, kPanelHeight * 2);
  getConstrainer()->setFixedAspectRatio(static_cast<double>(kPanelWidth) / kPanelHeight);

  refreshState();
  startTimerHz(kFramesPerSecond);
}

PluginEditor::~PluginEditor() {
  // The panel holds the only button that stops a preview.
  processor_.setPreviewOn(false);
  setLookAndFeel(nullptr);
}

void PluginEditor::refreshState() {
  const PluginConfig config = processor_.getPluginParameters().getConfig();
  const PlayerSnapshot snapshot = processor_.readSnapshot();
  tempoFallback_.setContent(describeTempoFallback(config, snapshot));
  status_.setContent(describeStatus(config, snapshot));
  cycleCard_.showState(config, snapshot);
  controls_.showState(config, snapshot);
}

void PluginEditor::paint(juce::Graphics& graphics) {
  graphics.fillAll(colors::kScreenBackground);
  graphics.addTransform(content_.getTransform());
  drawText(graphics, processor_.getName(), titleBounds_.toFloat(), typography::kTitle,
           colors::kTitleText, juce::Justification::centredLeft);
}

void PluginEditor::resized() {
  const float scale = std::min(static_cast<float>(getWidth()) / kPanelWidth,
                               static_cast<float>(getHeight()) / kPanelHeight);
  content_.setTransform(juce::AffineTransform::scale(scale));
}

}  // namespace samam::plugin
