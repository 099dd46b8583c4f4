import asyncio

from luxward.ingestion.messages import ReceivedReport
from luxward.sockets.group_commit import GroupCommitter


async def commit_as_one_group(reports):
    committer = GroupCommitter(on_readings=lambda site_ids_by_sensor: None)
    submissions = [committer.commit_message(report) for report in reports]
    *last_sequences, _ = await asyncio.gather(*submissions, committer.commit_next_group())
    return last_sequences


def build_report(gateway_id, last_sequence):
    return ReceivedReport(gateway_id, events=[], last_sequence=last_sequence, has_more=False)


async def test_waiting_reports_share_one_transaction(gateway_row):
    reports = [build_report(gateway_row.id, sequence) for sequence in (1, 2, 3)]

    assert await commit_as_one_group(reports) == [3, 3, 3]


async def test_failing_report_does_not_fail_its_group(gateway_row):
    reports = [
        build_report(gateway_row.id, 1),
        build_report(gateway_row.id, 2**63),
        build_report(gateway_row.id, 2),
    ]

    assert await commit_as_one_group(reports) == [1, None, 2]
