"""A4 documents in the app's design: a heading, then sections of labelled values."""

import asyncio
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass

from fpdf import FPDF, Align, XPos, YPos

from kalitka.pages.rendering import STATIC_DIRECTORY

TEXT_COLOR = "#0F172A"
SECONDARY_TEXT_COLOR = "#56657A"
PRIMARY_COLOR = "#1E40AF"
BORDER_COLOR = "#E2E8F0"
MARGIN_MM = 20
LOGO_SIZE_MM = 11
VALUE_WIDTH_MM = 70
ROW_PADDING_MM = 3
# A row starts on a new page unless this much space is left.
ROW_RESERVE_MM = 28
LINE_HEIGHT_MM_PER_POINT = 0.48
# One thread, because each further one would compete with the event loop for the GIL and add no throughput.
RENDERING_EXECUTOR = ThreadPoolExecutor(max_workers=1, thread_name_prefix="pdf")


@dataclass(frozen=True)
class DocumentRow:
    label: str
    value: str
    caption: str | None = None
    is_total: bool = False


@dataclass(frozen=True)
class DocumentSection:
    rows: Sequence[DocumentRow]
    heading: str | None = None


@dataclass(frozen=True)
class Document:
    title: str
    subtitle: str
    sections: Sequence[DocumentSection]


class DocumentPdf(FPDF):
    def __init__(self) -> None:
        super().__init__(format="A4")
        self.set_margin(MARGIN_MM)
        self.c_margin = 0
        # By default, fpdf2 replaces "{nb}" in any text with the page count.
        self.alias_nb_pages("")
        self.add_font("Onest", "", STATIC_DIRECTORY / "Onest-Regular.ttf")
        self.add_font("Onest", "B", STATIC_DIRECTORY / "Onest-SemiBold.ttf")

    def header(self) -> None:
        self.image(STATIC_DIRECTORY / "logo.svg", MARGIN_MM, MARGIN_MM, LOGO_SIZE_MM)
        self.set_x(MARGIN_MM + LOGO_SIZE_MM + ROW_PADDING_MM)
        self.set_text_style(15, PRIMARY_COLOR, is_bold=True)
        self.cell(h=LOGO_SIZE_MM, text="Kalitka")
        self.ln(2 * LOGO_SIZE_MM)

    def set_text_style(self, size_points: int, color: str = TEXT_COLOR, *, is_bold: bool = False) -> None:
        self.set_font("Onest", "B" if is_bold else "", size_points)
        self.set_text_color(color)

    def write_paragraph(self, text: str, width_mm: float = 0, align: Align = Align.L) -> None:
        line_height_mm = self.font_size_pt * LINE_HEIGHT_MM_PER_POINT
        self.multi_cell(width_mm, line_height_mm, text, align=align, new_x=XPos.LMARGIN, new_y=YPos.NEXT)

    def write_section(self, section: DocumentSection) -> None:
        self.ln(2 * ROW_PADDING_MM)
        if section.heading:
            self.reserve_space(ROW_RESERVE_MM + LOGO_SIZE_MM)
            self.ln(ROW_PADDING_MM)
            self.set_text_style(13, is_bold=True)
            self.write_paragraph(section.heading)
        for row in section.rows:
            self.write_row(row)

    def write_row(self, row: DocumentRow) -> None:
        self.reserve_space(ROW_RESERVE_MM)
        top_mm = self.y + ROW_PADDING_MM
        label_width_mm = self.epw - VALUE_WIDTH_MM
        self.set_xy(MARGIN_MM + label_width_mm, top_mm)
        self.set_text_style(11, PRIMARY_COLOR if row.is_total else TEXT_COLOR, is_bold=True)
        self.write_paragraph(row.value, VALUE_WIDTH_MM, Align.R)
        value_bottom_mm = self.y

        self.set_y(top_mm)
        self.set_text_style(11, is_bold=row.is_total)
        self.write_paragraph(row.label, label_width_mm)
        if row.caption:
            self.set_text_style(9, SECONDARY_TEXT_COLOR)
            self.write_paragraph(row.caption, label_width_mm)

        self.set_y(max(self.y, value_bottom_mm) + ROW_PADDING_MM)
        self.set_draw_color(BORDER_COLOR)
        self.line(MARGIN_MM, self.y, MARGIN_MM + self.epw, self.y)

    def reserve_space(self, height_mm: float) -> None:
        if self.will_page_break(height_mm):
            self.add_page()


def build_pdf(document: Document) -> bytes:
    pdf = DocumentPdf()
    pdf.set_title(document.title)
    pdf.add_page()
    pdf.set_text_style(22, is_bold=True)
    pdf.write_paragraph(document.title)
    pdf.set_text_style(11, SECONDARY_TEXT_COLOR)
    pdf.write_paragraph(document.subtitle)
    for section in document.sections:
        pdf.write_section(section)
    return bytes(pdf.output())


async def render_pdf(document: Document) -> bytes:
    """Build the PDF in a thread, because font subsetting would block the event loop."""
    return await asyncio.get_running_loop().run_in_executor(RENDERING_EXECUTOR, build_pdf, document)
