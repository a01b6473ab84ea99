const MAX_PACKET_LOSS_RATIO = 0.08;
const MAX_ROUND_TRIP_SECONDS = 0.8;

/** The cumulative packet counts and the current round-trip time of an `RTCStatsReport`. */
export function summarizeStats(report) {
  const summary = { packetsReceived: 0, packetsLost: 0, roundTripSeconds: 0 };
  report.forEach((stats) => {
    if (stats.type === 'inbound-rtp') {
      summary.packetsReceived += Number(stats.packetsReceived ?? 0);
      summary.packetsLost += Number(stats.packetsLost ?? 0);
    } else if (stats.type === 'transport') {
      summary.roundTripSeconds =
        report.get(stats.selectedCandidatePairId)?.currentRoundTripTime ?? 0;
    }
  });
  return summary;
}

export function isConnectionPoor(previous, current) {
  const lostCount = current.packetsLost - previous.packetsLost;
  const sentCount = lostCount + current.packetsReceived - previous.packetsReceived;
  const hasHighLoss = sentCount > 0 && lostCount / sentCount > MAX_PACKET_LOSS_RATIO;
  return hasHighLoss || current.roundTripSeconds > MAX_ROUND_TRIP_SECONDS;
}
